import {useReducer} from 'react';
import {StyleSheet, View} from 'react-native';
import {WebView} from 'react-native-webview';

import type {HtmlViewProps} from '../htmlView';

const NativeHtmlView = ({html, script, height, onMessage}: HtmlViewProps) => {
  // The system may end the web process, which leaves the view blank.
  const [mountCount, remountView] = useReducer((count: number) => count + 1, 0);

  return (
    <View style={{height}}>
      <WebView
        key={mountCount}
        source={{html}}
        injectedJavaScript={script}
        onMessage={event => onMessage(event.nativeEvent.data)}
        // A URL outside this list would open in another app without the check below.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({url}) => url === 'about:blank'}
        onContentProcessDidTerminate={() => remountView()}
        onRenderProcessGone={() => remountView()}
        incognito
        allowsLinkPreview={false}
        // The document applies the font scale itself.
        textZoom={100}
        bounces={false}
        overScrollMode="never"
        showsVerticalScrollIndicator={false}
        style={styles.webView}
      />
    </View>
  );
};

export default NativeHtmlView;

const styles = StyleSheet.create({
  webView: {backgroundColor: 'transparent'},
});
