import { memo, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { pictograms } from '../assets/pictograms';
import { useServices } from '../context/ServicesContext';
import { getCategoryTint } from '../theme/palettes';

const PICTOGRAM_RATIO = 0.86;
const MIN_PADDED_SIZE = 40;
// These have a background of their own.
const FULL_BLEED_ICONS = /^(body|number)_/;
const CORNER_RATIO = 0.24;

/** A photo, or a pictogram on the tint of `category`. A missing picture gets the default pictogram. */
export const PhrasePicture = memo(function PhrasePictureView({
  picture,
  category,
  size,
}) {
  const { colors } = useTheme();
  const { phraseLibrary } = useServices();
  const [failedFileName, setFailedFileName] = useState(null);
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: size * CORNER_RATIO,
  };

  if (picture?.type === 'photo' && picture.fileName !== failedFileName) {
    return (
      <Image
        accessibilityIgnoresInvertColors
        fadeDuration={0}
        source={{ uri: phraseLibrary.getMediaUri(picture.fileName) }}
        style={frameStyle}
        onError={() => setFailedFileName(picture.fileName)}
      />
    );
  }

  const icon = Object.hasOwn(pictograms, picture?.icon)
    ? picture.icon
    : 'custom_default';
  const isPadded = size >= MIN_PADDED_SIZE && !FULL_BLEED_ICONS.test(icon);
  const imageSize = isPadded ? size * PICTOGRAM_RATIO : size;
  return (
    <View
      style={[
        styles.frame,
        frameStyle,
        { backgroundColor: getCategoryTint(colors, category) },
      ]}
    >
      <Image
        accessibilityIgnoresInvertColors
        fadeDuration={0}
        source={pictograms[icon]}
        style={{ width: imageSize, height: imageSize }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
