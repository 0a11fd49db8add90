import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ErrorInfo } from '../../../domain/protocol/errors';
import { spacing } from '../../constants/layout';
import { fonts } from '../../constants/typography';
import { useJoinCodeInput } from '../../hooks/trips/useJoinCodeInput';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Header } from '../common/Header';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { TextField } from '../common/TextField';
import { InvitationScanner } from './InvitationScanner';
import { OfflineBanner } from './OfflineBanner';

interface JoinCodeStepProps {
  initialCode: string;
  isLookingUp: boolean;
  lookUpError: ErrorInfo | null;
  onEdit(): void;
  onSubmit(joinCode: string): void;
}

export function JoinCodeStep({
  initialCode,
  isLookingUp,
  lookUpError,
  onEdit,
  onSubmit,
}: JoinCodeStepProps) {
  const { t } = useTranslation('trips');
  const getErrorMessage = useErrorMessage();
  const { input, inputError, changeInput, submitInput, submitCode, pasteCode } = useJoinCodeInput(
    initialCode,
    onSubmit,
  );

  return (
    <Screen
      header={<Header title={t('join.title')} />}
      footer={<Button label={t('join.findTrip')} loading={isLookingUp} onPress={submitInput} />}
    >
      <OfflineBanner title={t('join.offline')} />
      <Card>
        <TextField
          label={t('fields.joinCode')}
          hint={t('join.codeHint')}
          error={inputError ?? (lookUpError ? getErrorMessage(lookUpError) : undefined)}
          value={input}
          onChangeText={text => {
            changeInput(text);
            onEdit();
          }}
          placeholder="······"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          maxFontSizeMultiplier={1.5}
          returnKeyType="go"
          onSubmitEditing={submitInput}
          style={styles.code}
          trailing={
            <IconButton
              icon={ClipboardPaste}
              label={t('join.paste')}
              variant="tint"
              onPress={pasteCode}
              style={styles.pasteButton}
            />
          }
        />
      </Card>
      <InvitationScanner onCode={submitCode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 60, fontFamily: fonts.bold, fontSize: 24, letterSpacing: 3 },
  pasteButton: { marginRight: spacing.sm },
});
