import { readDetails } from "@/src/monitor/tasks/readDetails";
import { runOnOne } from "@/src/monitor/tasks/runAction";
import { testConnection } from "@/src/monitor/tasks/testConnection";
import { runtime } from "@/src/store/runtime";

// Short exchanges with one monitor, whose results live and die with a screen.

export const tryAddress = (values, signal) =>
  testConnection(runtime.switchboard, values, signal);

export const perform = (monitor, action, signal) =>
  runOnOne(runtime.switchboard, monitor, action, { signal });

export const fetchDetails = (monitor, signal, onFact) =>
  runtime.switchboard.visit(monitor, signal, (remote) =>
    readDetails(remote, onFact),
  );

export const recentTraffic = (monitor) =>
  runtime.switchboard
    .channelTo(monitor)
    .line.log.map(
      ({ at, mark, text }) =>
        `${new Date(at).toISOString().slice(11, 23)} ${mark} ${text}`,
    );
