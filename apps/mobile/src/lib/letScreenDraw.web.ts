export async function letScreenDraw(): Promise<void> {
  if (!document.hidden) await new Promise(resolve => setTimeout(resolve, 0));
}
