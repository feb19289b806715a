/** `lanka-info read FILE...` */
export async function printReadings(_files: string[]): Promise<void> {}
