import { View } from 'react-native';
import { AppText } from '../AppText';
import { EnglishLine } from '../EnglishLine';

/** The message just spoken, at the sizes of computeCaptionLayout. */
export function CaptionText({ message, layout }) {
  const align = layout.isLarge ? 'center' : 'start';
  return (
    <View testID="message-caption">
      <AppText
        isBold
        align={align}
        numberOfLines={layout.maxLineCount}
        size={layout.fontSize}
      >
        {message.text}
      </AppText>
      <EnglishLine isBold align={align} size={layout.englishFontSize}>
        {message.textEn}
      </EnglishLine>
    </View>
  );
}
