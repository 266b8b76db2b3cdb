import { EventEmitter } from 'node:events';
import { useState } from 'react';
import { View } from 'react-native';

/** Stands in for the native player. It starts ready; a test can `fail()` it. */
export class FakePlayer {
  private readonly events = new EventEmitter();
  status = 'readyToPlay';
  playing = false;

  constructor(readonly source: string) {}

  play = () => void (this.playing = true);
  pause = () => void (this.playing = false);

  fail() {
    this.status = 'error';
    this.events.emit('statusChange', { status: 'error' });
  }

  addListener(event: string, listener: () => void) {
    this.events.on(event, listener);
    return { remove: () => this.events.off(event, listener) };
  }
}

export function useVideoPlayer(source: string, setup: (player: FakePlayer) => void) {
  return useState(() => {
    const player = new FakePlayer(source);
    setup(player);
    return player;
  })[0];
}

export const VideoView = (props: object) => <View testID="video" {...props} />;
