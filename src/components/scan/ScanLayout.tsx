import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';

export function ScanLayout({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  const { t } = useTranslation('scan');
  return (
    <Screen
      background="header"
      header={<Header onDark backButton="close" title={t('title')} />}
      footer={footer}
      contentStyle={styles.content}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
