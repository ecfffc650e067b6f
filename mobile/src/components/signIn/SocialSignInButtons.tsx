import { UNPROVEN_EMAIL_REASON } from '@plotling/core/contracts/socialSignIn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorBody } from '../../api/apiErrors';
import { useSocialProvidersQuery, useSocialSignInMutation } from '../../api/socialSignIn';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** One button for each provider that the backend has configured. */
export function SocialSignInButtons(): ReactElement | null {
  const { t } = useTranslation('signIn');
  const { data: providerIds } = useSocialProvidersQuery();
  const signIn = useSocialSignInMutation();

  if (!providerIds?.length) return null;
  return (
    <>
      <Row gap="md">
        <Column fill>
          <Divider />
        </Column>
        <Text variant="captionStrong" color="textMuted">
          {t('or')}
        </Text>
        <Column fill>
          <Divider />
        </Column>
      </Row>
      {getErrorBody(signIn.error)?.reason === UNPROVEN_EMAIL_REASON ? (
        <Banner tone="info" icon="mail" message={t('unprovenEmail')} />
      ) : (
        <ErrorBanner error={signIn.error} />
      )}
      {providerIds.map((providerId) => (
        <Button
          key={providerId}
          label={t(`continueWith.${providerId}`)}
          icon={`logo-${providerId}`}
          variant="outlined"
          isLoading={signIn.isPending && signIn.variables === providerId}
          isDisabled={signIn.isPending && signIn.variables !== providerId}
          onPress={() => signIn.mutate(providerId)}
        />
      ))}
    </>
  );
}
