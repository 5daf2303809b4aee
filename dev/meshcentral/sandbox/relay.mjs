// Runs inside the sandbox. Forwards a loopback port to the Unix socket that leads to MeshCentral.
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const port = Number(process.argv[2]);

createServer({ noDelay: true }, (socket) => {
  pipeline(socket, connect('relay.sock'), socket, () => socket.destroy());
}).listen(port, '127.0.0.1', () => console.log('listening'));

// Stdin closes when the process that started the sandbox exits.
process.stdin.on('close', () => process.exit()).resume();
