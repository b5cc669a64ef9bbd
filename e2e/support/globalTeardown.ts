export default async function stopAppServer(): Promise<void> {
  await appServer.stop();
}
