import NetInfo from '@react-native-community/netinfo';

export function onReconnect(listener: () => void): () => void {
  // By default NetInfo tests the connection by calling a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let wasConnected: boolean | null = null;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && wasConnected === false) listener();
    wasConnected = isConnected;
  });
}
