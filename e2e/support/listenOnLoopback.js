// Preloaded into the processes of `npm run dev` under test. Its servers listen on every interface,
// so that a phone can connect, and Expo has no host option in offline mode.
const { Server } = require('node:net');

const { listen } = Server.prototype;

Server.prototype.listen = function listenOnLoopback(...args) {
  const [port] = args;
  if (typeof port !== 'number') return listen.apply(this, args);
  const callback = args.find((arg) => typeof arg === 'function');
  return listen.call(this, port, '127.0.0.1', callback);
};
