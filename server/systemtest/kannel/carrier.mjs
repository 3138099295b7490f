// An SMPP carrier on loopback. It prints one JSON line with its port, then one for each whole text.
// It rejects the number in its first argument, and with "down" as the second it drops every
// connection until a line arrives on standard input.
import { createInterface } from 'node:readline';
import smpp from 'smpp';

const rejectedNumber = process.argv[2];
const partsByText = new Map();
let isDown = process.argv[3] === 'down';
let messageCount = 0;

function printLine(value) {
  process.stdout.write(`${JSON.stringify(value)}\n`);
}

function receivePart(to, { udh, message }) {
  // A concatenation header ends with the reference, the part count and the part number.
  const [reference, partCount, partNumber] = udh ? [udh].flat()[0].subarray(-3) : [0, 1, 1];
  const key = `${to}:${reference}`;
  const parts = partsByText.get(key) ?? [];
  parts[partNumber - 1] = message;
  partsByText.set(key, parts);
  if (Object.keys(parts).length === partCount) {
    partsByText.delete(key);
    printLine({ to, text: parts.join('') });
  }
}

const server = smpp.createServer((session) => {
  session.on('error', () => session.destroy());
  if (isDown) {
    session.destroy();
    return;
  }
  for (const command of ['bind_transceiver', 'enquire_link', 'unbind']) {
    session.on(command, (pdu) => session.send(pdu.response()));
  }
  session.on('submit_sm', (pdu) => {
    const to = `+${pdu.destination_addr}`;
    if (to === rejectedNumber) {
      session.send(pdu.response({ command_status: smpp.ESME_RINVDSTADR }));
      return;
    }
    receivePart(to, pdu.short_message);
    messageCount += 1;
    session.send(pdu.response({ message_id: String(messageCount) }));
  });
});

createInterface({ input: process.stdin }).on('line', () => {
  isDown = false;
});
server.listen(0, '127.0.0.1', () => printLine({ port: server.address().port }));
