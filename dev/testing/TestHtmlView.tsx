import {Text} from 'react-native';

import type {HtmlViewProps} from 'src/services/htmlView';

/** Shows the document's source. Tests act as its script with `fireEvent(view, 'message', data)`. */
const TestHtmlView = ({html}: HtmlViewProps) => (
  <Text testID="html-view">{html}</Text>
);

export default TestHtmlView;
