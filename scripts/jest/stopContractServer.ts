export default async function stopContractServer(): Promise<void> {
  await globalThis.contractServer?.stop();
}
