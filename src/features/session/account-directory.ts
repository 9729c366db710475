/** Returns the `FileStore` directory that holds every file of the account. */
export function getAccountDirectory(userId: string): string {
  return `accounts/${userId}`;
}
