import net from "node:net";

export const isLoopback = (host) => net.isIPv4(host) && host.startsWith("127.");

/** A socket, not yet dialled, that fails unless it connects within `connectTimeout`. */
export function timedSocket(connectTimeout) {
  const socket = new net.Socket().setNoDelay(true);
  if (connectTimeout > 0) {
    const timer = setTimeout(
      () => socket.destroy(new Error("connect ETIMEDOUT")),
      connectTimeout,
    );
    const stopTimer = () => clearTimeout(timer);
    socket.once("connect", stopTimer).once("close", stopTimer);
  }
  return socket;
}
