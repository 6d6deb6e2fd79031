import { once } from 'node:events';
import { connect } from 'node:net';
import { eventually } from '../../sandbox/src/testing/client';

export function listening(port: number) {
  return eventually(() => {
    const socket = connect(port, '127.0.0.1');
    return once(socket, 'connect').then(
      () => socket.end(),
      () => null
    );
  });
}
