// Apart from syncDevices.js, so that a process without Vitest can import it.

/** Syncs once and resolves the phone's status. */
export async function syncPhone({ services }) {
  await services.sync.syncNow();
  return services.sync.getStatus();
}

/** Pairs and syncs. Resolves the phone's status. */
export async function pairDevices(phone, desktop) {
  const code = await desktop.services.sync.createPairingCode();
  const [address] = (await desktop.services.sync.getStatus()).addresses;
  await phone.services.sync.pairDesktop({ address, code });
  return syncPhone(phone);
}
