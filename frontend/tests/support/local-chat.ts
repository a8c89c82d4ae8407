import { EventEmitter } from 'node:events';
import { act } from '@testing-library/react-native';

const emitter = new EventEmitter();
let isConnected = true;

/** The events that the app has emitted. A test answers one by calling its `answer`. */
const emitted = [];

/** The stand-in for `services/chat/connection`: a local emitter with the same event names. */
export const chatTransport = {
  isConnected: () => isConnected,
  on(name, listener) {
    emitter.on(name, listener);
    return () => emitter.off(name, listener);
  },
  emit: (name, payload) => new Promise((answer) => emitted.push({ name, payload, answer })),
};

/** The server's end of the stand-in. */
export const chatServer = {
  received: (name) => emitted.filter((event) => event.name === name),
  emit: (name, payload?) => act(async () => void emitter.emit(name, payload)),
  setConnected(connected) {
    isConnected = connected;
    if (!connected) for (const { answer } of emitted) answer(undefined);
    return chatServer.emit(connected ? 'connect' : 'disconnect');
  },
  reset() {
    isConnected = true;
    emitted.length = 0;
  },
};
