import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createThemedStyles, Icon, radii, shadows, sizes, spacing, Text, Touchable } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabRoutes } from '../constants/routes';

const BAR_HEIGHT = 64;
const DISC_SIZE = 60;
const DISC_RISE = 22;

const TABS = {
  MyWords: { icon: 'bookmark', labelKey: 'tabs.myWords' },
  Tutor: { icon: 'chatbubble-ellipses', labelKey: 'tabs.tutor' },
  Home: { icon: 'leaf', labelKey: 'tabs.home' },
  Battle: { icon: 'flash', labelKey: 'tabs.battle' },
  Rankings: { icon: 'trophy', labelKey: 'tabs.rankings' },
} as const satisfies Record<keyof TabRoutes, object>;

function getBottomMargin(bottomInset: number): number {
  return Math.max(spacing.md, bottomInset);
}

/** The height that the floating bar covers, its raised centre included. */
export function getTabBarClearance(bottomInset: number): number {
  return getBottomMargin(bottomInset) + BAR_HEIGHT + DISC_RISE;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.anchor, { bottom: getBottomMargin(insets.bottom) }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name }, index) => {
          const { icon, labelKey } = TABS[name as keyof TabRoutes];
          const isSelected = index === state.index;
          const isRaised = name === 'Home';
          const color = isSelected ? 'action' : 'neutral';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={isRaised && styles.disc}>
                <Icon name={isSelected ? icon : `${icon}-outline`} size={isRaised ? 30 : 24} color={color} />
              </View>
              <Text
                variant="tab"
                face={isSelected ? 'bold' : 'regular'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  anchor: { position: 'absolute', left: '3%', right: '3%', alignItems: 'center', pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.contentWidth - 2 * spacing.xl,
    height: BAR_HEIGHT,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xxs, paddingBottom: spacing.sm },
  label: { flexShrink: 0 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    boxShadow: shadows.floating,
  },
}));
