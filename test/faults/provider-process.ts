// Arguments: seed. Messages from the parent: 'arm_kill', 'killed' and 'stop_faults'.
import { EventEmitter, once } from 'node:events';
import { MersenneTwister19937, Random } from 'random-js';
import { startFaultyProvider, type Fault } from './faulty-provider';

const FAULT_PROBABILITY = 0.06;
const NETWORK_FAULTS: Fault[] = ['lose_request', 'lose_reply', 'late_request', 'late_reply'];

const random = new Random(MersenneTwister19937.seed(Number(process.argv[2])));
const commands = new EventEmitter();
let isKillArmed = false;
let areFaultsEnabled = true;

function chooseFault(method: string): Fault | null {
  if (!areFaultsEnabled) return null;
  if (method === 'getPayment') return random.bool(FAULT_PROBABILITY / 4) ? 'lose_reply' : null;
  if (isKillArmed) {
    isKillArmed = false;
    return random.pick(['kill_before', 'kill_after']);
  }
  if (!random.bool(FAULT_PROBABILITY)) return null;
  const canDecline = method === 'capture' || method === 'refund';
  return canDecline && random.bool() ? 'decline' : random.pick(NETWORK_FAULTS);
}

async function killCaller(serverName: string) {
  process.send({ serverName });
  await once(commands, 'killed');
}

commands.on('arm_kill', () => (isKillArmed = true));
commands.on('stop_faults', () => (areFaultsEnabled = false));
process.on('message', (command: string) => commands.emit(command));
process.on('disconnect', () => process.exit());

const { url } = await startFaultyProvider({ chooseFault, killCaller });
process.send({ url });
