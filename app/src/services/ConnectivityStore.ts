import { makeAutoObservable, reaction } from 'mobx';

export class ConnectivityStore {
  /** The server is reachable, as far as the device knows. */
  isOnline = true;
  isForeground = true;

  constructor() {
    makeAutoObservable(this);
  }

  get isActive(): boolean {
    return this.isOnline && this.isForeground;
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
  }

  /** Calls `listener` on each reconnect and return to the foreground. Returns its disposer. */
  addResumeListener(listener: () => void): () => void {
    return reaction(
      () => this.isActive,
      (isActive) => isActive && listener(),
    );
  }
}
