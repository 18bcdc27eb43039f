import type { SocketClient } from './socketClient';

const maxWatchedNeeds = 50;

/** Tells the server which needs are on screen, again after every reconnect. */
export class NeedWatcher {
  /** Newest first, so that the screen on top is within the server's limit. */
  private watchLists: string[][] = [];

  constructor(private readonly socket: SocketClient) {
    socket.subscribe(({ type }) => {
      if (type === 'connected' && this.watchLists.length > 0) this.sendWatchList();
    });
  }

  /** Watches needIds until the returned function is called. */
  watchNeeds(needIds: string[]): () => void {
    this.watchLists = [needIds, ...this.watchLists];
    this.sendWatchList();
    return () => {
      this.watchLists = this.watchLists.filter((watchList) => watchList !== needIds);
      this.sendWatchList();
    };
  }

  private sendWatchList(): void {
    const needIds = [...new Set(this.watchLists.flat())].slice(0, maxWatchedNeeds);
    this.socket.send({ type: 'needs.watch', payload: { needIds } });
  }
}
