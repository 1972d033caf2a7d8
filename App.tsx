import './src/theme/global.css';
import './src/theme/page.css';

import { useState, type ReactElement } from 'react';

import { assembleForDevice } from './src/deviceParts';
import { Root } from './src/navigation/Root';

export function App(): ReactElement {
  const [parts] = useState(assembleForDevice);
  return <Root {...parts} />;
}
