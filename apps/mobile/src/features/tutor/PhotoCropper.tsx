import { createThemedStyles, sizes } from '@rootling/ui';
import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import type { CropArea, Photo } from '../../services/interfaces';

const CORNERS = [
  ['left', 'top'],
  ['right', 'top'],
  ['left', 'bottom'],
  ['right', 'bottom'],
] as const;
const MIN_CROP_FRACTION = 0.08;
/** Room for the gutters and the handles, and for the header, help text and footer. */
const RESERVED_WIDTH = 88;
const RESERVED_HEIGHT = 340;

function moveEdge(area: CropArea, edge: keyof CropArea, distance: number): CropArea {
  const ranges: Record<keyof CropArea, [number, number]> = {
    left: [0, area.right - MIN_CROP_FRACTION],
    right: [area.left + MIN_CROP_FRACTION, 1],
    top: [0, area.bottom - MIN_CROP_FRACTION],
    bottom: [area.top + MIN_CROP_FRACTION, 1],
  };
  const [min, max] = ranges[edge];
  return { ...area, [edge]: Math.min(max, Math.max(min, area[edge] + distance)) };
}

interface PhotoCropperProps {
  photo: Photo;
  area: CropArea;
  onChange: Dispatch<SetStateAction<CropArea>>;
}

/** The picker's own crop is square on iOS and absent on the web, so the app has its own. */
export function PhotoCropper({ photo, area, onChange }: PhotoCropperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const window = useWindowDimensions();
  const scale = Math.min(
    (Math.min(window.width, sizes.contentWidth) - RESERVED_WIDTH) / photo.width,
    Math.max(200, window.height - RESERVED_HEIGHT) / photo.height,
  );
  const width = photo.width * scale;
  const height = photo.height * scale;
  const overlayWidths = {
    borderLeftWidth: area.left * width,
    borderTopWidth: area.top * height,
    borderRightWidth: (1 - area.right) * width,
    borderBottomWidth: (1 - area.bottom) * height,
  };

  return (
    <GestureHandlerRootView style={styles.frame}>
      <View style={{ width, height }}>
        <Image source={{ uri: photo.uri }} aria-label={t('photo.image')} style={{ width, height }} />
        <View style={[StyleSheet.absoluteFill, styles.overlay, overlayWidths]}>
          <View style={styles.selection} />
        </View>
        {CORNERS.map(([horizontalEdge, verticalEdge]) => {
          const drag = Gesture.Pan()
            .runOnJS(true)
            .minDistance(0)
            .onChange(({ changeX, changeY }) =>
              onChange((current) =>
                moveEdge(moveEdge(current, horizontalEdge, changeX / width), verticalEdge, changeY / height),
              ),
            );
          return (
            <GestureDetector key={horizontalEdge + verticalEdge} gesture={drag}>
              <View
                testID={`crop-${verticalEdge}-${horizontalEdge}`}
                style={[styles.handle, { left: area[horizontalEdge] * width, top: area[verticalEdge] * height }]}
              >
                <View style={styles.handleIndicator} />
              </View>
            </GestureDetector>
          );
        })}
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  frame: { alignSelf: 'center', padding: sizes.touchTarget / 2 },
  overlay: { borderColor: colors.backdrop },
  selection: { flex: 1, borderWidth: 2, borderColor: colors.accent },
  handle: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleIndicator: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: tones.action.text,
  },
}));
