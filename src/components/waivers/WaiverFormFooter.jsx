import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeSigningError } from '../../utils/waivers/waiverStatus';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { ScreenFooter } from '../ScreenFooter';

/** Submits a waiver form or, once its version `isOutdated`, leads to the latest one. */
export function WaiverFormFooter({
  isOutdated,
  isSubmitting,
  error,
  onSubmit,
  onOpenLatestVersion,
}) {
  const business = useActiveBusiness();
  const isOnline = useIsOnline();

  if (isOutdated) {
    return (
      <ScreenFooter>
        <Notice
          tone="warning"
          title={`${business.name} just updated this form`}
          message="Your answers carry over to the new version."
        />
        <Button label="Read the new version" onPress={onOpenLatestVersion} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter
      caption={isOnline ? `Only ${business.name} sees your answers` : 'Signing needs a connection'}
    >
      {error && <Notice tone="error" {...describeSigningError(error)} />}
      <Button label="Submit" isLoading={isSubmitting} isDisabled={!isOnline} onPress={onSubmit} />
    </ScreenFooter>
  );
}
