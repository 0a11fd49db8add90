import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { HeroHeader } from '../common/HeroHeader';
import { Row } from '../common/Row';

export function SettingsHeader({ displayName, email }: { displayName: string; email: string }) {
  const { t } = useTranslation('settings');
  return (
    <HeroHeader backButton="none">
      <AppText role="heading" variant="title" color="onDark">
        {t('title')}
      </AppText>
      <Row gap={spacing.md} style={styles.account}>
        <Avatar member={{ name: displayName, colorIndex: 0 }} size="large" />
        <View style={styles.texts}>
          <AppText variant="heading" color="onDark" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {displayName}
          </AppText>
          <AppText variant="secondary" color="onDarkSecondary" maxFontSizeMultiplier={1.5}>
            {email}
          </AppText>
        </View>
      </Row>
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  account: { marginTop: spacing.xl },
  texts: { flex: 1 },
});
