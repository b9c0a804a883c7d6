import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

/** Compares file names, because the WebView reports the page's path in canonical form, which `pageUri` may not be. */
function isPageUrl(url, pageUri) {
    const getFileName = (uri) => uri.split(/[?#]/)[0].split('/').at(-1);
    return url.startsWith('file:///') && getFileName(url) === getFileName(pageUri);
}

/** The invisible WebView that runs the local page at `pageUri`. It refuses to load any other address. */
export const HiddenWebView = ({ ref, pageUri, onMessage, onCrash }) => (
    <View aria-hidden style={styles.container}>
        <WebView
            ref={ref}
            source={{ uri: pageUri }}
            allowFileAccess
            allowingReadAccessToURL={pageUri}
            // The library opens an address outside this list in the system browser, without asking the handler below.
            originWhitelist={['*']}
            onShouldStartLoadWithRequest={({ url }) => isPageUrl(url, pageUri)}
            setSupportMultipleWindows={false}
            domStorageEnabled={false}
            incognito
            onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
            onError={({ nativeEvent }) => onCrash(`The page did not load: ${nativeEvent.description}`)}
            onContentProcessDidTerminate={() => onCrash('iOS terminated the WebView content process')}
            onRenderProcessGone={() => onCrash('Android terminated the WebView render process')}
        />
    </View>
);

const styles = StyleSheet.create({
    // The system can suspend a WebView that has no size or is outside the window.
    container: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
