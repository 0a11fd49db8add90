import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { useFontScale } from '../../hooks/useFontScale';
import { AppText } from '../common/AppText';
import type { IconComponent } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';

const MIN_TITLE_WIDTH = 96;

interface ProductHeadingProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

export function ProductHeading({ icon, tone, title, subtitle, trailing }: ProductHeadingProps) {
  const fontScale = useFontScale();
  return (
    <Row wrap gap={spacing.md}>
      <IconTile icon={icon} tone={tone} />
      <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
          {subtitle}
        </AppText>
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, maxWidth: '100%' },
});
