export interface SystemTables {
  /** Written by the health check after a disk error, to find out whether writes succeed again. */
  diskProbe: { padding: string };
}
