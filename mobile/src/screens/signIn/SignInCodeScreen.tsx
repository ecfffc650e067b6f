import { zodResolver } from '@hookform/resolvers/zod';
import { codeVerificationSchema } from '@plotling/core/contracts/auth';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../api/auth';
import { getErrorMessage } from '../../api/errorMessages';
import { SceneScreen } from '../../components/layout/SceneScreen';
import { Button } from '../../components/ui/Button';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { FormTextField } from '../../components/ui/FormTextField';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useToast } from '../../hooks/useToast';
import { useRouteParams } from '../../navigation/useRouteParams';
import { SCENE_HEIGHT_RATIO } from './sceneHeightRatio';

export function SignInCodeScreen(): ReactElement {
  const { t } = useTranslation('signIn');
  const { email } = useRouteParams<'SignInCode'>();
  const navigation = useNavigation();
  const showToast = useToast();
  const codeRequest = useRequestCodeMutation();
  const verification = useVerifyCodeMutation();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(codeVerificationSchema),
    defaultValues: { email, code: '' },
  });

  const verifyCode = handleSubmit((values) => verification.mutate(values));

  function verifyWhenComplete(code: string): void {
    if (verification.isPending) return;
    verification.reset();
    if (codeVerificationSchema.safeParse({ email, code }).success) void verifyCode();
  }

  function handleCodeResent(): void {
    reset();
    verification.reset();
    showToast({ message: t('resent') });
  }

  return (
    <SceneScreen sceneHeightRatio={SCENE_HEIGHT_RATIO}>
      <Text variant="title" role="heading">
        {t('codeTitle')}
      </Text>
      <Text color="textMuted">{t('codeSent', { email })}</Text>
      <FormTextField
        control={control}
        name="code"
        label={t('codeLabel')}
        placeholder={t('codePlaceholder')}
        invalidMessage={t('codeInvalid')}
        errorMessage={verification.error ? getErrorMessage(verification.error) : undefined}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={verifyWhenComplete}
      />
      <ErrorBanner error={codeRequest.error} />
      <Button label={t('verify')} isLoading={verification.isPending} onPress={verifyCode} />
      <Row wrap justify="space-between">
        <Button
          label={t('resend')}
          variant="text"
          isCompact
          isLoading={codeRequest.isPending}
          onPress={() => codeRequest.mutate(email, { onSuccess: handleCodeResent })}
        />
        <Button label={t('changeEmail')} variant="text" isCompact onPress={() => navigation.goBack()} />
      </Row>
    </SceneScreen>
  );
}
