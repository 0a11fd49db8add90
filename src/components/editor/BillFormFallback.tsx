import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '../../../domain/protocol/errors';
import { ErrorState } from '../common/ErrorState';
import { Header } from '../common/Header';
import { LoadingState } from '../common/LoadingState';
import { Screen } from '../common/Screen';

interface BillFormFallbackProps {
  title: string;
  result: { status: 'loading' } | { status: 'failed'; code: ErrorCode };
}

/** The screen of a bill that is still loading, or cannot be edited. */
export function BillFormFallback({ title, result }: BillFormFallbackProps) {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={title} />}>
      {result.status === 'loading' ? (
        <LoadingState />
      ) : (
        <ErrorState
          error={{ code: result.code }}
          title={t('unavailable.title')}
          secondaryAction={{ label: t('unavailable.goBack'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
