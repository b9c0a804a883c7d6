/** Plays the WebView's part off the UI thread: it runs the script of the reader page that the phone loads. */
self.ReactNativeWebView = { postMessage: (message) => self.postMessage(message) };

async function runPageScript(pageUrl) {
    const html = await (await fetch(pageUrl)).text();
    const script = html.slice(html.indexOf('<script>') + '<script>'.length, html.lastIndexOf('</script>'));
    const scriptUrl = URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
    self.importScripts(scriptUrl);
    URL.revokeObjectURL(scriptUrl);
}

self.addEventListener('message', (event) => runPageScript(event.data).catch(reportError), { once: true });
