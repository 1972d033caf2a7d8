// A worker. A browser is slow to make its first formatter of each kind, as it loads locale data.
// Its threads share that data, so the page need not wait for it.
new Intl.NumberFormat(undefined, { style: 'currency', currency: 'EUR' }).format(1);
new Intl.DateTimeFormat(undefined, { weekday: 'short', hour: 'numeric' }).format();
new Intl.PluralRules().select(1);
close();
