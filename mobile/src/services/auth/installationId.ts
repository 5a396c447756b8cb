import { idSchema } from '@third-exit/core/api';
import { createUuid } from '../../utils/createUuid';
import { createStoredValue } from '../storage/storedValue';

const storedInstallationId = createStoredValue({
  scope: 'device',
  key: 'installationId',
  version: 1,
  schema: idSchema,
});

/**
 * Returns the random id under which the server groups the tokens that it issues to this phone. A sign-out revokes the
 * whole group, including a token behind biometrics, which the app cannot read without a prompt.
 */
export async function getInstallationId(): Promise<string> {
  const storedId = await storedInstallationId.read();
  if (storedId !== null) return storedId;
  const installationId = createUuid();
  await storedInstallationId.write(installationId);
  return installationId;
}
