/** The methods of createEngine's result, for hosts that proxy it across a worker or WebView boundary. */
export const ENGINE_METHOD_NAMES = ['openImage', 'readLines', 'readRegions'];
