import './src/theme/global.css';
import './src/theme/page.css';

import { useEffect, useState, type ReactElement } from 'react';

import { assembleForDevice } from './src/deviceParts';
import { createFormats } from './src/domain/formats';
import { Root } from './src/navigation/Root';
import { onLocaleChange } from './src/services/device/localeChanges';

export function App(): ReactElement {
  const [parts] = useState(assembleForDevice);
  const [formats, setFormats] = useState(parts.formats);
  useEffect(() => onLocaleChange((locale) => setFormats(createFormats(locale))), []);
  return <Root {...parts} formats={formats} />;
}
