import {useMemo, useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {useDeviceServices} from 'src/contexts/DeviceServicesContext';
import {
  MAIL_DOCUMENT_SCRIPT,
  type MailDocumentEvent,
  buildMailDocument,
} from 'src/helpers/mailDocument';
import {MAX_FONT_SCALE, radii, spacing, typography, useTheme} from 'src/theme';
import {lightColors} from 'src/theme/colors';

type MailDocumentViewProps = {
  html: string;
  hasBackground: boolean;
  showsRemoteImages: boolean;
  onLinkPress: (url: string) => void;
};

/**
 * In dark mode, mail without a background takes the theme's colours. Mail with
 * one was designed for a white page, and is shown on one.
 */
const MailDocumentView = ({
  html,
  hasBackground,
  showsRemoteImages,
  onLinkPress,
}: MailDocumentViewProps) => {
  const {HtmlView} = useDeviceServices();
  const {isDark, colors: themeColors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const [height, setHeight] = useState<number>(typography.body.lineHeight);
  const colors = hasBackground ? lightColors : themeColors;
  const overridesColors = isDark && !hasBackground;
  const fontSize =
    typography.body.fontSize * Math.min(fontScale, MAX_FONT_SCALE);

  const mailDocument = useMemo(
    () =>
      buildMailDocument({
        html,
        showsRemoteImages,
        overridesColors,
        colors,
        fontSize,
      }),
    [html, showsRemoteImages, overridesColors, colors, fontSize],
  );

  const handleMessage = (data: string) => {
    const event = JSON.parse(data) as MailDocumentEvent;
    if (event.type === 'resize') {
      setHeight(event.height);
    } else {
      onLinkPress(event.url);
    }
  };

  return (
    <View style={isDark && hasBackground && styles.lightPage}>
      <HtmlView
        html={mailDocument}
        script={MAIL_DOCUMENT_SCRIPT}
        height={height}
        onMessage={handleMessage}
      />
    </View>
  );
};

export default MailDocumentView;

const styles = StyleSheet.create({
  lightPage: {
    padding: spacing.sm,
    marginHorizontal: -spacing.sm,
    borderRadius: radii.input,
    backgroundColor: lightColors.background,
  },
});
