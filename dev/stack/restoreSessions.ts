import { type EmulatorAddress, getEmulatorOrigin, PROJECT_ID } from '../standIns/emulatorAddress';

async function callAccountsApi(address: EmulatorAddress, method: string, body: object) {
  const projectPath = `identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}`;
  const response = await fetch(
    `${getEmulatorOrigin(address, 'auth')}/${projectPath}/accounts:${method}`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(`accounts:${method} answered with status ${response.status}`);
  }
  return response.json();
}

/** The Auth emulator revokes every session when it imports its accounts. This reverses that. */
export async function restoreSessions(address: EmulatorAddress): Promise<void> {
  const { userInfo = [] } = (await callAccountsApi(address, 'query', {})) as {
    userInfo?: { localId: string }[];
  };
  for (const { localId } of userInfo) {
    await callAccountsApi(address, 'update', { localId, validSince: '1' });
  }
}
