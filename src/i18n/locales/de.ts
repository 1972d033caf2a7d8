/**
 * German, model-translated. Voice: "du", calm and short.
 *
 * Glossary
 * urge: Wunsch
 * park: parken
 * on ice: auf Eis
 * cooling off / the wait: Bedenkzeit
 * ready to decide: bereit, bereit zum Entscheiden
 * let it go: loslassen
 * kept: gespart
 * buy: kaufen
 * category: Kategorie
 * streak / run: Serie
 * days clean: Tage ohne Kauf
 * backup: Backup
 * copy (file): Kopie
 * device: Gerät
 * recovery code: Notfallcode
 */
export const app = {
  deleteAll: {
    title: 'Alle Daten löschen?',
    body: 'Alle Wünsche, Kategorien und Einstellungen auf diesem Gerät werden endgültig gelöscht. Pro bleibt.',
    bodySignedIn:
      'Alle Wünsche, Kategorien und Einstellungen werden endgültig gelöscht: hier, im Backup von {{email}} und beim nächsten Abgleich auf den anderen Geräten des Kontos. Ein Gerät mit nie gesicherten Änderungen fragt vorher nach. Pro bleibt.',
    bodySignedOut:
      'Alle Wünsche, Kategorien und Einstellungen auf diesem Gerät werden endgültig gelöscht. Pro bleibt. Du bist abgemeldet, daher behalten das Backup von {{email}} und deine anderen Geräte ihre Daten.',
    reachCloud: 'Anmelden und auch das Backup löschen',
    word: 'LÖSCHEN',
    label: 'Tippe zum Bestätigen {{word}} ein',
    mismatch: 'Tippe {{word}} in Großbuchstaben ein.',
    confirm: 'Alles löschen',
  },
  backup: {
    title: 'Backup',
    signIn: 'Anmelden',
    signInHelp: 'Sichere deine Daten in der Cloud und nutze sie auf deinen anderen Geräten.',
    signInAgain:
      'Melde dich erneut an, damit das Backup weiterläuft. Auf diesem Gerät geht nichts verloren.',
    signInToDelete: 'Melde dich erneut an, damit die App dein Backup erreicht.',
    notStarted: 'Das Backup startet mit „Jetzt abgleichen“',
    signInProblem: {
      failed:
        'Die Anmeldung wurde nicht abgeschlossen. Prüfe deine Verbindung und versuch es noch einmal.',
      popupBlocked:
        'Der Browser hat das Anmeldefenster blockiert. Erlaube Pop-ups für diese Website und versuch es noch einmal.',
      needsHttps:
        'Die Anmeldung braucht HTTPS. Öffne die App für das Backup unter einer Adresse mit https://.',
    },
    signOut: 'Abmelden',
    signOutHelp: 'Deine Daten bleiben auf diesem Gerät.',
    signOutTitle: 'Jetzt abmelden?',
    signOutWaiting_one:
      '{{count}} Änderung ist noch nicht im Backup. Sie bleibt auf diesem Gerät und erreicht das Backup und deine anderen Geräte erst, wenn du dich hier wieder anmeldest.',
    signOutWaiting_other:
      '{{count}} Änderungen sind noch nicht im Backup. Sie bleiben auf diesem Gerät und erreichen das Backup und deine anderen Geräte erst, wenn du dich hier wieder anmeldest.',
    signOutAnyway: 'Trotzdem abmelden',
    syncNow: 'Jetzt abgleichen',
    manage: 'Passwort und Geräte',
    manageHelp: 'Passwort ändern oder zurücksetzen, oder ein verlorenes Handy abmelden.',
    off: 'Backup ist aus',
    needsPro: 'Ohne Pro pausiert das Backup',
    needsAnswer: 'Das Backup wartet auf deine Antwort',
    syncing: 'Abgleich läuft…',
    uploading: '{{done}} von {{total}} gesichert…',
    downloading: 'Backup wird geladen… bisher {{done}}',
    error: 'Backup pausiert. Neuer Versuch folgt',
    lastBackup: 'Gesichert: {{time}}',
    never: 'Noch nicht gesichert',
    waiting_one: '{{count}} Änderung wartet',
    waiting_other: '{{count}} Änderungen warten',
    attention: {
      restoreUnfinished:
        'Dein Backup ist noch nicht ganz geladen. Es können also Wünsche fehlen und Summen zu niedrig sein.',
      overdue_one: '{{count}} Änderung wartet seit {{date}} auf das Backup.',
      overdue_other: '{{count}} Änderungen warten, teils seit {{date}}, auf das Backup.',
      tryAgain: 'Erneut versuchen',
    },
    queuedWipe: {
      thisAccount:
        '„Alle Daten löschen“ hat dein Backup noch nicht erreicht. Das geschieht, sobald der Server erreichbar ist.',
      earlierAccount:
        '„Alle Daten löschen“ hat das Backup eines Kontos nicht erreicht, von dem du dich abgemeldet hast. Bleibt das so, melde dich dort an, um es abzuschließen.',
      needsSignIn:
        '„Alle Daten löschen“ hat dein Backup noch nicht erreicht. Melde dich erneut an, um es abzuschließen.',
      confirm:
        '„Alle Daten löschen“ wurde auf diesem Gerät am {{date}} unter einer früheren Anmeldung benutzt. Auch die Daten im Backup und auf deinen anderen Geräten löschen? Was jetzt auf diesem Gerät ist, bleibt.',
      erase: 'Auch das Backup löschen',
      keep: 'Backup behalten',
    },
    counts: 'Wünsche und Kategorien: {{onDevice}} auf diesem Gerät, {{inBackup}} im Backup.',
    unsentAtWipe: {
      question_one:
        'In deinem Konto wurde „Alle Daten löschen“ benutzt, aber {{count}} Eintrag hier (Wunsch oder Kategorie) war vielleicht nie im Backup. Auch löschen?',
      question_other:
        'In deinem Konto wurde „Alle Daten löschen“ benutzt, aber {{count}} Wünsche und Kategorien hier waren vielleicht nie im Backup. Auch löschen?',
      others: 'Weitere Wünsche und Kategorien hier, die in jedem Fall bleiben: {{others}}.',
      keep_one: 'Behalten',
      keep_other: 'Behalten',
      erase_one: 'Auch löschen',
      erase_other: 'Auch löschen',
    },
    deleteAccount: 'Konto löschen',
    deleteAccountSignedOut: 'Du hast ein Backup-Konto? Du kannst es auch ohne Pro löschen.',
    deleteAccountTitle: 'Dein Konto löschen?',
    deleteAccountBody:
      '{{email}} und das zugehörige Backup werden endgültig gelöscht. Dieses Gerät und deine anderen werden abgemeldet und behalten ihre Daten.',
    deletion: {
      deleted: 'Dein Konto und sein Backup sind gelöscht.',
      stillThere:
        'Das hat nicht geklappt, dein Konto besteht noch. Du kannst es noch einmal versuchen.',
      unknown:
        'Der Server hat nicht geantwortet, daher ist unklar, ob das Konto gelöscht wurde. Ein neuer Versuch schadet nicht.',
      needsSignIn: 'Dieses Gerät wurde abgemeldet. Melde dich erneut an, um das Konto zu löschen.',
    },
    question: {
      title: 'Das ist ein anderes Konto',
      body: 'Die Daten auf diesem Gerät gehören zu {{previousEmail}}. Was soll mit ihnen in {{email}} geschehen? Das Backup von {{previousEmail}} bleibt, wie es ist.',
      unsent_one:
        '{{count}} Änderung hier hat {{previousEmail}} nicht erreicht und wird es dann auch nicht mehr.',
      unsent_other:
        '{{count}} Änderungen hier haben {{previousEmail}} nicht erreicht und werden es dann auch nicht mehr.',
      add: 'Zu diesem Konto hinzufügen',
      replace: 'Durch das Backup dieses Kontos ersetzen',
      replaceHelp: 'Ersetzen löscht alles, was jetzt auf diesem Gerät ist.',
    },
    lost: {
      kept: 'Du hast „{{name}}“ auf einem Gerät losgelassen, aber eine neuere Änderung auf einem anderen hat das ersetzt.',
      bought:
        'Du hast „{{name}}“ auf einem Gerät gekauft, aber eine neuere Änderung auf einem anderen hat das ersetzt.',
      changed:
        'Du hast „{{name}}“ auf einem Gerät geändert, aber eine neuere Änderung auf einem anderen hat das ersetzt.',
      settings: 'Auf einem Gerät gewählte Einstellungen wurden durch die eines anderen ersetzt.',
      keptThenDeleted:
        'Du hast „{{name}}“ auf einem Gerät losgelassen, aber der Eintrag wurde auf einem anderen gelöscht.',
      boughtThenDeleted:
        'Du hast „{{name}}“ auf einem Gerät gekauft, aber der Eintrag wurde auf einem anderen gelöscht.',
      changedThenDeleted:
        'Du hast „{{name}}“ auf einem Gerät geändert, aber der Eintrag wurde auf einem anderen gelöscht.',
      name: 'Dein Name dafür: {{value}}',
      note: 'Deine Notiz: {{value}}',
      price: 'Dein Preis: {{value}}',
      currency: 'Deine Währung: {{value}}',
      theme: 'Deine Farbe: {{value}}',
      putBack: 'Zurückholen',
      more_one:
        '{{count}} weitere Änderung wurde ersetzt. Sie erscheint, sobald du diese erledigt hast.',
      more_other:
        '{{count}} weitere Änderungen wurden ersetzt. Sie erscheinen nach und nach, wenn du diese erledigst.',
    },
    notice: {
      wipedElsewhere:
        'In deinem Konto wurde „Alle Daten löschen“ benutzt. Was im Backup war, ist daher auch hier gelöscht.',
      sparedByWipe:
        'Ein anderes Gerät hat Daten gesichert, die „Alle Daten löschen“ nicht erfasst hat, daher sind sie nicht gelöscht. Melde dich bei diesem Konto an, falls nötig, und wähle erneut „Alle Daten löschen“, um sie zu entfernen.',
      joinedBackup:
        'Bei deiner Anmeldung hatte dein Backup den Stand {{date}}. Spätere Änderungen auf einem anderen Gerät kommen nur an, wenn es synchronisiert.',
      serverRestored:
        'Der Backup-Server wurde auf eine frühere Kopie zurückgesetzt ({{date}}). Jedes deiner Geräte sendet nach der Anmeldung, was fehlt. Änderungen, die kein Gerät mehr hat, können rückgängig gemacht sein, auch Löschungen.',
      oldAppSeen:
        'Auch eine alte Version der App nutzt dieses Backup. Änderungen dort können ohne Hinweis ersetzt werden, und sie kann Daten von vor „Alle Daten löschen“ senden. Aktualisiere die App auf dem anderen Gerät.',
      accountDeleted:
        'Dein Backup-Konto wurde gelöscht, daher ist dieses Gerät abgemeldet. Seine Daten sind noch hier.',
      accountWipedAndDeleted:
        'Auf einem anderen Gerät wurden alle Daten und danach das Konto gelöscht. Auch hier sind die Daten nun gelöscht, und dieses Gerät ist abgemeldet.',
      rejected_one:
        'Das Backup hat {{count}} Eintrag nicht angenommen. Er ist auf diesem Gerät sicher.',
      rejected_other:
        'Das Backup hat {{count}} Einträge nicht angenommen. Sie sind auf diesem Gerät sicher.',
      unreadable_one:
        '{{count}} Eintrag in deinem Backup war nicht lesbar. Er wurde beiseitegelegt.',
      unreadable_other:
        '{{count}} Einträge in deinem Backup waren nicht lesbar. Sie wurden beiseitegelegt.',
    },
  },
  categories: {
    add: 'Kategorie hinzufügen',
    addShort: 'Neu',
    overFreeLimit: 'Diese laufen alle weiter. Für eine weitere brauchst du Pro.',
    empty: 'Füge hinzu, wovon du eine Pause machst, etwa Kaffee oder Kleidung.',
    suggestions: 'Zum Hinzufügen antippen',
    addSuggestion: '{{name}} hinzufügen',
    suggested: {
      coffee: 'Kaffee',
      clothes: 'Kleidung',
      takeaway: 'Lieferdienst',
      gadgets: 'Technik',
      beauty: 'Kosmetik',
      books: 'Bücher',
    },
    daysClean_one: 'Tag ohne Kauf',
    daysClean_other: 'Tage ohne Kauf',
    best_one: 'Rekord: {{count}} Tag',
    best_other: 'Rekord: {{count}} Tage',
    kept: '{{amount}} gespart',
    keptInOthers: '{{amounts}} in anderen Währungen',
    spokenClean_one: '{{count}} Tag ohne Kauf',
    spokenClean_other: '{{count}} Tage ohne Kauf',
    spokenBest_one: 'beste Serie {{count}} Tag',
    spokenBest_other: 'beste Serie {{count}} Tage',
    freePlaces: '{{used}} von {{limit}} kostenlosen Kategorien belegt',
  },
  categoryForm: {
    addTitle: 'Neue Kategorie',
    editTitle: 'Kategorie ändern',
    namePlaceholder: 'Kaffee, Mode, Technik…',
    emoji: 'Emoji',
    ownEmoji: 'Oder ein beliebiges Emoji',
    daysClean: 'Bisherige Tage ohne Kauf',
    startedDaysAgo: 'Tage seit deinem Start',
    startsNow: 'Deine Serie beginnt jetzt',
    startsOn: 'Ohne Kauf seit {{date}}',
    pickDate: 'Datum wählen',
    typeDays: 'Tage eingeben',
    startDate: 'Startdatum',
    startedOn_one: 'Beginnt am {{date}}, das ergibt {{count}} Tag ohne Kauf.',
    startedOn_other: 'Beginnt am {{date}}, das ergibt {{count}} Tage ohne Kauf.',
    bestIsStored_one: 'Dein bisheriger Rekord, {{count}} Tag, bleibt erhalten.',
    bestIsStored_other: 'Dein bisheriger Rekord, {{count}} Tage, bleibt erhalten.',
    best: 'Bisher beste Serie',
    bestHelp: 'In Tagen, aus der Zeit, bevor du hier gezählt hast',
    bestOnRecord_one: 'In Tagen, falls länger als dein Rekord hier ({{count}} Tag)',
    bestOnRecord_other: 'In Tagen, falls länger als dein Rekord hier ({{count}} Tage)',
    delete: 'Kategorie löschen',
    deleteTitle: 'Kategorie „{{name}}“ löschen?',
    deleteBody:
      'Die Serie entfällt. Die Wünsche und das gesparte Geld bleiben erhalten, unter „Ohne Kategorie“.',
    deleteBestBody_one:
      'Die Serie entfällt, daher ändert sich deine beste Serie unter „Fortschritt“ von {{from}} auf {{count}} Tag. Die Wünsche und das gesparte Geld bleiben erhalten, unter „Ohne Kategorie“.',
    deleteBestBody_other:
      'Die Serie entfällt, daher ändert sich deine beste Serie unter „Fortschritt“ von {{from}} auf {{count}} Tage. Die Wünsche und das gesparte Geld bleiben erhalten, unter „Ohne Kategorie“.',
  },
  emojiWords: {
    coffee: 'kaffee kaffees coffee latte cappuccino tee cafe café cafes cafés',
    clothes: 'kleidung klamotten mode fashion shirts hemden kleider jeans outfits',
    shoes: 'schuhe schuh sneaker sneakers stiefel',
    beauty:
      'kosmetik beauty makeup schminke pflege hautpflege parfum parfüm lippenstift nägel drogerie',
    jewellery: 'schmuck ringe ohrringe uhren accessoires',
    gadgets: 'technik gadgets gadget elektronik kopfhörer audio musik vinyl platten schallplatten',
    apps: 'apps app handy handys smartphone abos abo',
    games: 'spiele spiel games gaming videospiele spielzeug',
    books: 'bücher buch comics manga zeitschriften schreibwaren',
    takeaway:
      'lieferessen lieferdienst imbiss takeaway essen mittagessen restaurant restaurants fastfood',
    sweets: 'süßigkeiten süßes schokolade snacks naschen',
    drinks: 'getränke drinks wein bier alkohol cocktails kneipe bars',
    home: 'wohnen wohnung haushalt möbel deko kerzen küche',
    plants: 'pflanzen zimmerpflanzen garten blumen',
    crafts: 'basteln handarbeit kunst hobby hobbys wolle',
    sport: 'sport fahrrad fahrräder rad fitness gym',
    travel: 'reisen reise urlaub ausflüge ferien flüge',
  },
  category: {
    title: 'Kategorie',
    since: 'Seit {{date}}',
    bestStreak: 'Beste Serie',
    kept: 'Gespart',
    nextMilestone_one: 'Nächstes Ziel: {{count}} Tag',
    nextMilestone_other: 'Nächstes Ziel: {{count}} Tage',
    toGo: 'Noch {{time}}',
    bought: 'Ich habe etwas gekauft',
    earlierRuns: 'Frühere Serien',
    runDates: '{{from}} – {{to}}',
    urges: 'Wünsche',
    gone: 'Diese Kategorie gibt es nicht mehr',
  },
  calendar: {
    previous: 'Voriger Monat',
    next: 'Nächster Monat',
    today: 'heute',
    spokenClean: 'ohne Kauf',
    letGoCount_one: '{{count}} Wunsch losgelassen',
    letGoCount_other: '{{count}} Wünsche losgelassen',
    boughtCount_one: '{{count}} Kauf',
    boughtCount_other: '{{count}} Käufe',
    cleanCount_one: '{{count}} Kalendertag ohne Kauf',
    cleanCount_other: '{{count}} Kalendertage ohne Kauf',
    cleanDay: 'An diesem Tag nichts gekauft.',
    beforeStart: 'Das liegt vor dem Start der Kategorie.',
    recordPurchase: 'Kauf eintragen',
  },
  day: {
    today: 'Heute',
    yesterday: 'Gestern',
    earlier: 'Früher',
    addTime: 'Uhrzeit angeben',
    time: 'Uhrzeit',
    timePlaceholder: '18:30',
    notATime: 'Schreib die Uhrzeit so: 18:30.',
  },
  purchase: {
    title: 'Kauf eintragen',
    defaultName: 'Kauf: {{category}}',
    beforeParking: 'Du hast es am {{date}} geparkt. Wähle diesen Tag oder einen späteren.',
    what: 'Was war es?',
    somethingElse: 'Etwas anderes',
    when: 'Wann hast du es gekauft?',
    whenLetGo: 'Wann hast du es losgelassen?',
    movesRun_zero: 'Für „{{category}}“ beginnt eine neue Serie, bei 0 Tagen ohne Kauf.',
    movesRun_one: 'Damit steht „{{category}}“ bei {{count}} Tag ohne Kauf.',
    movesRun_other: 'Damit steht „{{category}}“ bei {{count}} Tagen ohne Kauf.',
    inEarlierRun: 'Das fällt in eine frühere Serie von „{{category}}“. Die aktuelle läuft weiter.',
    beforeStart: 'Das liegt vor dem Start von „{{category}}“, die Serie läuft also weiter.',
    bestChanges_one: 'Dein Rekord ändert sich von {{from}} auf {{count}} Tag.',
    bestChanges_other: 'Dein Rekord ändert sich von {{from}} auf {{count}} Tage.',
  },
  home: {
    title: 'Pause',
    kept: 'Gespartes Geld',
    onIce: '{{amount}} auf Eis',
    history: 'Verlauf',
    streaks: 'Tage ohne Kauf',
    streakSpoken_one: '{{name}}: {{count}} Tag ohne Kauf',
    streakSpoken_other: '{{name}}: {{count}} Tage ohne Kauf',
    moreStreaks: '+{{count}}',
    moreStreaksSpoken_one: '{{count}} weitere Kategorie',
    moreStreaksSpoken_other: '{{count}} weitere Kategorien',
    milestone_one: '{{category}}: Der erste Tag ohne Kauf ist geschafft',
    milestone_other: '{{category}}: {{count}} Tage ohne Kauf geschafft',
    otherMilestones: 'Außerdem: {{list}}',
    park: 'Wunsch parken',
    empty: 'Nichts liegt auf Eis. Parke deinen nächsten Wunsch.',
    howItWorks:
      'Du willst etwas haben? Parke es, warte ab und lass es dann los oder kauf es. Beides ist in Ordnung.',
    restoreFirst: 'Pro und Backup wiederherstellen',
    signInToRestore: 'Anmelden und Backup laden',
  },
  urge: {
    title: 'Wunsch',
    status: { cooling: 'Bedenkzeit', ready: 'Bereit', kept: 'Gespart', bought: 'Gekauft' },
    decidedOn: { kept: 'Gespart · {{date}}', bought: 'Gekauft · {{date}}' },
    yourNote: 'Deine Notiz',
    waited: 'Du hast {{time}} gewartet',
    neverParked: 'Ohne Bedenkzeit gekauft',
    parked: 'Geparkt',
    ends: 'Endet',
    ended: 'Abgelaufen',
    waitedAgain: 'Wartet erneut seit',
    decided: { kept: 'Losgelassen', bought: 'Gekauft' },
    comesOffTotal: 'Deine gesparte Summe sinkt um {{amount}}, und {{xp}} XP fallen weg.',
    gone: 'Diesen Wunsch gibt es nicht mehr',
    goneHelp: 'Vielleicht wurde der Eintrag auf diesem oder einem anderen Gerät gelöscht.',
  },
  decide: {
    letGo: 'Loslassen',
    letGoNow: 'Jetzt loslassen',
    buy: 'Kaufen',
    waitAgain: 'Noch warten',
    undo: 'Rückgängig',
    keeps: 'Du sparst {{amount}}',
    keepsWithXp: 'Du sparst {{amount}} und bekommst {{xp}} XP',
    restartsStreak: 'Deine Serie „{{category}}“ beginnt neu',
    restartsStreakOf_one: 'Deine Serie „{{category}}“ ({{count}} Tag) beginnt neu',
    restartsStreakOf_other: 'Deine Serie „{{category}}“ ({{count}} Tage) beginnt neu',
    waitsFor: 'Noch einmal {{time}}',
    resumes: 'Läuft weiter bis {{time}}',
    alreadyBought: 'Schon gekauft',
    boughtAfterAll: 'Doch gekauft',
    notBought: 'Doch nicht gekauft',
    waitsUntil: 'Wieder auf Eis bis {{time}}',
    undoReopens: 'Du kannst dann neu entscheiden',
    undoRemoves: 'Entfernt diesen Kauf',
  },
  outcome: {
    kept: '{{amount}} gespart',
    letGo: 'Du hast „{{name}}“ losgelassen.',
    xp: '+{{xp}} XP',
    xpAndLevel: '+{{xp}} XP · Level {{level}} erreicht',
    bought: '„{{name}}“ gekauft',
    recorded: '„{{name}}“ eingetragen',
    newRun: 'Für „{{category}}“ hat eine neue Serie begonnen.',
    parked: '„{{name}}“ geparkt',
    waitsAgain: '„{{name}}“ wartet erneut',
    onIceUntil: 'Auf Eis bis {{time}}.',
    categoryAdded: '„{{name}}“ hinzugefügt',
    setStart: 'Schon länger dabei? Start festlegen',
    edited: '„{{name}}“ geändert',
    deleted: '„{{name}}“ gelöscht',
    reopened: 'Wieder bereit zum Entscheiden: {{name}}',
    putBack: '„{{name}}“ zurückgeholt',
    removed: '„{{name}}“ entfernt',
  },
  deleteUrge: {
    title: '„{{name}}“ löschen?',
    waiting: 'Timer und Erinnerung entfallen auch. Deine Summe bleibt gleich.',
    boughtInStreak: 'Deine Serie „{{category}}“ wird ohne diesen Kauf neu berechnet.',
    bought: 'Deine Summe und deine Serien bleiben gleich.',
  },
  files: {
    saveCopy: 'Kopie speichern',
    savingCopy: 'Wird gespeichert…',
    lastCopy: 'Zuletzt gespeichert: {{date}}',
    noCopyYet: 'Noch keine gespeichert',
    openFile: 'Datei öffnen',
    openFileHelp: 'Eine gespeicherte Kopie oder eine Wunschliste als CSV-Datei',
    openCopy: 'Kopie oder Wunschliste öffnen',
    pasteList: 'Liste einfügen',
    pasteListHelp: 'Vieles auf einmal parken',
  },
  eviction: {
    title: 'Schütze deine Daten',
    body: 'Dieser Browser kann deine Daten löschen, um Platz zu schaffen. Safari tut das nach sieben Tagen ohne Besuch. Installiere die App oder speichere ab und zu eine Kopie.',
    install: 'Installieren',
    installHelp: 'Dieser Browser kann deine Daten löschen. Die installierte App behält sie.',
    dismiss: 'Hinweis ausblenden',
    howTitle: 'App installieren',
    howOnIphone: 'Tippe auf dem iPhone oder iPad auf „Teilen“ und dann auf „Zum Home-Bildschirm“.',
    howElsewhere:
      'Suche in anderen Browsern im Menü nach „Installieren“, „Zum Startbildschirm hinzufügen“ oder „Zum Dock hinzufügen“.',
    startsEmpty:
      'Aus Safari installiert, startet die App leer. Speichere erst hier eine Kopie und öffne sie dann dort.',
  },
  importing: {
    title: 'Import',
    list: 'Deine Liste',
    listHelp:
      'Eine Sache pro Zeile, mit Preis und Link, falls du sie hast. Zellen aus einer Tabelle gehen auch.',
    preview: 'Vorschau',
    editList: 'Liste ändern',
    confirm: 'Importieren',
    reading: 'Wird gelesen… {{percent}} %',
    anotherFile: 'Andere Datei wählen',
    nothingChanged: 'Nichts wurde geändert',
    done_one: '{{count}} Wunsch importiert',
    done_other: '{{count}} Wünsche importiert',
    doneWithoutUrges: 'Importiert',
    undone: 'Der Import ist rückgängig gemacht',
    summary: {
      nothingNew: 'Nichts Neues zu importieren',
      onlyOtherChanges: 'Keine neuen Wünsche',
      added_one: '{{count}} neuer Wunsch',
      added_other: '{{count}} neue Wünsche',
      categories_one: '{{count}} neue Kategorie',
      categories_other: '{{count}} neue Kategorien',
      updated_one: '{{count}} wird aktualisiert, da die Kopie neuer ist',
      updated_other: '{{count}} werden aktualisiert, da die Kopie neuer ist',
      alreadyHere_one: '{{count}} schon vorhanden',
      alreadyHere_other: '{{count}} schon vorhanden',
      unpriced_one: '{{count}} braucht einen Preis oder wird ausgelassen',
      unpriced_other: '{{count}} brauchen einen Preis oder werden ausgelassen',
      unreadable_one: '{{count}} nicht lesbar und ausgelassen',
      unreadable_other: '{{count}} nicht lesbar und ausgelassen',
      settings: 'Die Einstellungen der Kopie ersetzen die dieses Geräts.',
      uncategorised_one:
        '{{count}} Wunsch landet unter „Ohne Kategorie“, da nur {{limit}} Kategorien kostenlos sind.',
      uncategorised_other:
        '{{count}} Wünsche landen unter „Ohne Kategorie“, da nur {{limit}} Kategorien kostenlos sind.',
      doesNotFit:
        'Mit dem, was schon hier ist, wären das über {{limit}} Wünsche und Kategorien. Mehr fasst die App nicht.',
    },
    dates: {
      question: 'Welcher Tag ist {{date}}?',
      help: 'Jedes Datum in der Datei wird gleich gelesen.',
      first: 'Wähle zuerst, welcher Tag {{date}} ist.',
    },
    wait: {
      question: 'Hattest du dafür schon Bedenkzeit?',
      start: 'Nein, Bedenkzeit starten',
      waited: 'Ja, sie sind bereit',
      startHelp_one: 'Jeder Wunsch wartet ab jetzt {{count}} Stunde.',
      startHelp_other: 'Jeder Wunsch wartet ab jetzt {{count}} Stunden.',
      waitedHelp: 'Sie landen direkt unter „Bereit“.',
    },
    prices: 'Preis ergänzen',
    priceOf: 'Preis für „{{name}}“',
    priceWas: 'In Zeile {{row}} steht „{{text}}“.',
    priceMissing: 'Zeile {{row}} hat keinen Preis.',
    unreadable: 'Ausgelassen',
    rowProblem: {
      quotes:
        'Zeile {{row}}: Ein Anführungszeichen in „{{text}}“ ist nicht geschlossen, daher können die folgenden Zeilen mit hineingeraten sein.',
      tooManyCells:
        'Zeile {{row}}: „{{text}}“ hat mehr Zellen, als es Spalten gibt. Setze Zellen mit Trennzeichen in Anführungszeichen.',
      lineTooLong: 'Zeile {{row}}: „{{text}}“ ist zu lang für eine einzelne Sache.',
      noName: 'Zeile {{row}}: „{{text}}“ hat keinen Namen.',
      currency: 'Zeile {{row}}: Die Währung von „{{text}}“ gibt es in der App nicht.',
      link: 'Zeile {{row}}: Der Link in „{{text}}“ hat über {{linkLimit}} Zeichen.',
      note: 'Zeile {{row}}: Die Notiz „{{text}}“ hat über {{noteLimit}} Zeichen.',
      category: 'Zeile {{row}}: Die Kategorie „{{text}}“ hat über {{categoryLimit}} Zeichen.',
      status:
        'Zeile {{row}}: „{{text}}“ ist kein Status. Verwende Bedenkzeit, bereit, gespart oder gekauft, oder lass die Spalte unten weg.',
      hours: 'Zeile {{row}}: „{{text}}“ ist keine Bedenkzeit von 24 bis 336 Stunden.',
      date: 'Zeile {{row}}: „{{text}}“ ist kein Datum. Schreib es so: 2027-01-31.',
      futureDate: 'Zeile {{row}}: „{{text}}“ liegt in der Zukunft.',
      record: 'Zeile {{row}} der Kopie ist beschädigt, bei „{{text}}“.',
    },
    newUrges: 'Neu',
    showMore: 'Mehr anzeigen',
    columns: {
      title: 'Spalten',
      unused: 'Nicht verwendet',
      numbered: 'Spalte {{number}}',
      withExample: '{{column}}: {{example}}',
      name: 'Name',
      price: 'Preis',
      currency: 'Währung',
      link: 'Link',
      category: 'Kategorie',
      note: 'Notiz',
      status: 'Status',
      parkedAt: 'Geparkt am',
      decidedAt: 'Entschieden am',
    },
    problem: {
      empty: 'Darin ist nichts zu importieren.',
      tooLarge: 'Das sind über {{megabytes}} MB. Mehr öffnet die App nicht.',
      tooManyRecords: 'Das sind über {{limit}} Zeilen. Mehr fasst die App nicht.',
      workbook:
        'Das ist eine Arbeitsmappe. Speichere sie als „CSV UTF-8“ und öffne diese Datei, oder kopiere die Zellen und wähle „Liste einfügen“.',
      notText:
        'Das ist keine Textdatei, vielleicht ein Foto oder Dokument. Wähle eine gespeicherte Kopie oder eine CSV-Datei.',
      notUtf8:
        'Das ist kein UTF-8-Text, daher könnten Buchstaben falsch erscheinen. Speichere ihn neu als „CSV UTF-8“, oder kopiere die Zellen und wähle „Liste einfügen“.',
      notACopy: 'Das ist keine Kopie aus dieser App. Wähle eine solche oder eine CSV-Datei.',
      brokenCopy:
        'Die Kopie ist unvollständig oder beschädigt. Speichere sie neu oder lade sie noch einmal herunter.',
      newerCopy:
        'Die Kopie stammt aus einer neueren Version der App. Aktualisiere die App und öffne die Kopie dann erneut.',
      unreadable:
        'Die Datei war nicht lesbar. Prüfe, ob sie ganz heruntergeladen ist, und versuch es noch einmal.',
    },
  },
  appName: 'Impulse Spending Pause',
  pageTitle: '{{screen}} · Impulse Spending Pause',
  common: {
    back: 'Zurück',
    cancel: 'Abbrechen',
    close: 'Schließen',
    delete: 'Löschen',
    dismiss: 'Ausblenden',
    edit: 'Ändern',
    loading: 'Wird geladen',
    optional: 'Optional',
    retry: 'Erneut versuchen',
    save: 'Speichern',
    showEarlier: 'Frühere anzeigen',
    actionOn: '{{action}}, {{name}}',
    inOtherCurrencies: 'in anderen Währungen',
    uncategorised: 'Ohne Kategorie',
  },
  time: {
    days_one: '{{count}} Tag',
    days_other: '{{count}} Tage',
    hours_one: '{{count}} Stunde',
    hours_other: '{{count}} Stunden',
    minutes_one: '{{count}} Minute',
    minutes_other: '{{count}} Minuten',
    daysAndHours: '{{days}} und {{hours}}',
    underAMinute: 'weniger als eine Minute',
    left: 'Noch {{time}}',
  },
  typedWords: { dayCount: 'd t tg tag tage tagen vor seit her', timeOfDay: 'uhr um h' },
  tabs: { Home: 'Start', Categories: 'Kategorien', Progress: 'Fortschritt', Settings: 'Optionen' },
  unsaved: {
    title: 'Eingaben verwerfen?',
    body: 'Noch ist nichts davon gespeichert.',
    keep: 'Weiter bearbeiten',
    discard: 'Verwerfen',
  },
  crash: {
    title: 'Diese Ansicht funktioniert nicht mehr',
    help: 'Deine Daten sind sicher.',
    home: 'Zum Start',
    notLoaded: 'Diese Ansicht konnte nicht geladen werden',
    notLoadedHelp: 'Prüfe deine Verbindung. Einmal geladen, funktioniert sie auch offline.',
  },
  refusal: {
    copyTooLarge:
      'Die Kopie wäre zu groß, um sie wieder zu öffnen. Exportiere eine CSV-Datei oder nutze das Backup.',
    changed: 'Das wurde woanders entschieden oder gelöscht und lässt sich hier nicht mehr ändern.',
    undoExpired:
      'Eine Entscheidung lässt sich 24 Stunden lang rückgängig machen, und diese Zeit ist vorbei.',
    coolHoursRange: 'Wähle eine Dauer von 24 Stunden bis 14 Tagen.',
    recordLimit:
      'Die App fasst bis zu {{limit}} Wünsche und Kategorien. Lösche ein paar alte im Verlauf, um weitere hinzuzufügen.',
    duplicateName: 'Du hast schon eine Kategorie mit diesem Namen.',
    boughtBeforeParked:
      'Da war es noch nicht geparkt. Wähle den Tag des Parkens oder einen späteren.',
    inFuture: 'Das liegt in der Zukunft. Wähle einen früheren Zeitpunkt.',
    unexpected: 'Das hat nicht geklappt. Bitte versuch es noch einmal.',
  },
  park: {
    title: 'Wunsch parken',
    editTitle: 'Wunsch ändern',
    name: 'Name',
    namePlaceholder: 'Tippen oder aus Shop einfügen',
    price: 'Preis',
    understood: 'Gelesen als {{amount}}',
    currency: 'Währung: {{name}}',
    currencyHelp: 'Nur für diesen Wunsch. Nichts wird umgerechnet.',
    category: 'Kategorie',
    addCategory: 'Neu',
    noCategory: 'Keine',
    link: 'Link',
    linkPlaceholder: 'Wo du es gesehen hast',
    openAt: 'Bei {{shop}} öffnen',
    again: 'Erneut parken',
    alreadyWaiting: 'Liegt schon auf Eis: {{name}} ({{price}}).',
    draftKept: 'Dein Entwurf ist noch da.',
    startOver: 'Neu beginnen',
    earlier: {
      waiting: 'Geparkt am {{day}} · {{price}}',
      kept: 'Losgelassen am {{day}} · {{price}}',
      bought: 'Gekauft am {{day}} · {{price}}',
      fill: '„{{name}}“ übernehmen. {{what}}',
    },
    replace: {
      title: 'Eingaben im Formular ersetzen?',
      withItem: 'Es enthält nicht gespeicherten Text. „{{name}}“ würde ihn ersetzen.',
      withDetails: 'Die neuen Angaben weichen von deinen ab.',
      keep: 'Meine behalten',
      confirm: 'Ersetzen',
    },
    shared: {
      tooLong:
        'Der Text hat über {{limit}} Zeichen und wurde daher nicht gelesen. Nimm nur den Namen oder den Link.',
      linkTooLong: 'Der Link hat über {{limit}} Zeichen und wurde daher weggelassen.',
    },
    note: 'Notiz',
    notePlaceholder: 'Woran du beim Entscheiden denken möchtest',
  },
  length: {
    label: 'Bedenkzeit',
    days: 'Tage',
    hours: 'Stunden',
    ready: 'Bereit zum Entscheiden',
    atOnce: 'Sofort',
    unknown: 'Dauer wählen',
    locked: 'Bedenkzeit: {{length}}. Mit Pro wählst du die Dauer frei',
  },
  fieldProblem: {
    nameRequired: 'Gib einen Namen ein.',
    tooLong: 'Verwende höchstens {{limit}} Zeichen.',
    emoji: 'Wähle ein Emoji oder gib genau eines ein.',
    tooLongBy: 'Verwende höchstens {{limit}} Zeichen. Das sind {{length}}.',
    notDays: 'Gib eine ganze Zahl von Tagen ein, höchstens {{limit}}.',
    notALink: 'Gib eine Webadresse ein, etwa https://shop.example/lampe.',
    price: {
      pickOrType: 'Wähle den Preis oder gib ihn ein.',
      required: 'Gib einen Preis ein.',
      notANumber: 'Gib den Preis in Ziffern ein, etwa {{example}}.',
      exponent: 'Schreib den Preis ganz aus, ohne Exponent.',
      negative: 'Ein Preis kann nicht negativ sein.',
      zero: 'Der Preis muss größer als null sein.',
      tooLarge: 'Du kannst höchstens {{limit}} eingeben.',
      tooLong: 'Das ist zu lang für einen Preis. Gib nur den Betrag ein.',
      grouping: 'Die Trennzeichen stehen an der falschen Stelle. Schreib es so: {{example}}.',
      tooManyDecimals:
        'Verwende höchstens 2 Nachkommastellen. Lass bei Tausendern das Trennzeichen weg.',
      noDecimals:
        'Preise in {{currency}} haben keine Nachkommastellen. Gib einen ganzen Betrag ein.',
      whichAmount: 'Das kann mehr als einen Betrag bedeuten. Welcher ist der Preis?',
      whichCurrency: 'So werden mehrere Währungen geschrieben. Welche ist es?',
      unknownCurrency:
        'Diese Währung gibt es in der App nicht. Gib den ungefähren Preis in {{currency}} ein.',
    },
  },
  currencies: {
    EUR: 'Euro',
    GBP: 'Britisches Pfund',
    CHF: 'Schweizer Franken',
    SEK: 'Schwedische Krone',
    NOK: 'Norwegische Krone',
    DKK: 'Dänische Krone',
    ISK: 'Isländische Krone',
    PLN: 'Polnischer Złoty',
    CZK: 'Tschechische Krone',
    HUF: 'Ungarischer Forint',
    RON: 'Rumänischer Leu',
    BGN: 'Bulgarischer Lew',
    USD: 'US-Dollar',
    CAD: 'Kanadischer Dollar',
  },
  level: { name: 'Level {{level}}', toNext: '{{xp}} XP bis Level {{level}}' },
  history: {
    title: 'Verlauf',
    search: 'Suchen',
    searchPlaceholder: 'Name, Notiz oder Preis',
    filter: 'Anzeigen',
    all: 'Alle',
    kept: 'Gespart',
    bought: 'Gekauft',
    monthKept: '{{amount}} gespart',
    jump: 'Monat wählen',
    showLater: 'Neueste anzeigen',
    showEveryCategory: 'Nur {{name}}. Alle Kategorien anzeigen',
    empty: 'Noch nichts entschieden',
    emptyHelp: 'Was du loslässt oder kaufst, erscheint hier.',
    noMatches: 'Keine Treffer',
    noMatchesHelp: 'Versuch ein anderes Wort oder zeig alle an.',
  },
  progress: {
    total: 'Gespartes Geld',
    letGo_one: '{{letGo}} von {{count}} Wunsch losgelassen',
    letGo_other: '{{letGo}} von {{count}} Wünschen losgelassen',
    chartCurrency: 'Unten gezeigte Währung',
    bestStreak: 'Beste Serie',
    biggest: 'Größte Ersparnis',
    bestSpoken: '{{label}}: {{value}}, {{holder}}',
    byMonth: 'Gespart nach Monat',
    keptInYear: 'Ersparnis {{year}}',
    earlierYear: 'Früheres Jahr',
    laterYear: 'Späteres Jahr',
    mostKept: 'Am meisten im {{month}}: {{amount}}',
    monthSpoken_one: '{{month}}: {{amount}} gespart, {{letGo}} von {{count}} Wunsch losgelassen',
    monthSpoken_other:
      '{{month}}: {{amount}} gespart, {{letGo}} von {{count}} Wünschen losgelassen',
    byCategory: 'Gespart nach Kategorie',
    allTime: 'Insgesamt',
    noCategory: 'Ohne Kategorie',
    categorySpoken: '{{name}}: {{amount}} gespart, {{percent}} der Summe',
    moreCategories: 'Mehr Kategorien anzeigen',
    opensHistory: 'Zeigt diese Entscheidungen im Verlauf',
    empty: 'Hier erscheint dein Fortschritt',
    emptyHelp:
      'Sobald du einen Wunsch loslässt, siehst du, was du pro Monat und Kategorie gespart hast und was das Teuerste war, das du losgelassen hast.',
    levelTitle: 'Dein Level',
    level: 'Level',
    xp: 'XP',
    xpRule:
      'Jeder losgelassene Wunsch bringt 10 XP, plus 1 für jede ganze gesparte Einheit deiner Währung, bis zu 50.',
  },
  settings: {
    preferences: 'Allgemein',
    currency: 'Währung',
    currencyHelp:
      'Wünsche behalten die Währung, in der sie geparkt wurden. Nichts wird umgerechnet.',
    language: 'Sprache',
    languageHelp: 'Nur für dieses Gerät.',
    deviceLanguage: 'Wie das Gerät',
    appearance: 'Darstellung',
    colorMode: 'Hell oder dunkel',
    colorModes: { system: 'System', light: 'Hell', dark: 'Dunkel' },
    theme: 'Farbe',
    locked: 'gesperrt',
    defaultLength: 'Übliche Bedenkzeit',
    defaultLengthHelp: 'Für Wünsche, die du ab jetzt parkst.',
    reminders: 'Erinnerungen',
    notifications: 'Mitteilungen',
    notificationsHelp:
      'Eine Erinnerung, wenn ein Wunsch bereit ist, lautlos von {{from}} bis {{until}}.',
    notificationsHelpWeb:
      'Eine Erinnerung, wenn ein Wunsch bereit ist, lautlos von {{from}} bis {{until}}. Im Browser kommen Erinnerungen nur, solange die App offen ist.',
    weekly: 'Jede Woche erinnern',
    weeklyHelp: 'Sonntags um {{time}}, falls ein Wunsch bereit ist.',
    allowNotifications: 'Mitteilungen erlauben',
    allowNotificationsHelp: 'Sonst kommt keine Erinnerung.',
    permission: {
      denied:
        'Mitteilungen sind blockiert, daher gibt es keine Erinnerungen. Deine Timer laufen in der App weiter.',
      silentDenied:
        'Lautlose Erinnerungen sind blockiert, daher gibt es keine für Bedenkzeiten, die nachts oder gleichzeitig enden.',
      unavailable:
        'Dieser Browser kann hier keine Erinnerungen zeigen. Sie brauchen eine https-Adresse und auf dem iPhone die App auf dem Home-Bildschirm. Deine Timer laufen in der App weiter.',
    },
    notificationsDeniedWeb:
      'Um sie zu erlauben, öffne die Einstellungen dieser Website über das Symbol neben der Adresse.',
    openSystemSettings: 'Einstellungen des Geräts öffnen',
    remindersFailed:
      'Einige Erinnerungen ließen sich nicht einrichten. Deine Timer laufen in der App weiter.',
    getPro: 'Pro holen',
    proOn: 'Pro ist aktiv',
    proOnHelp: 'Alles ist freigeschaltet.',
    restorePurchase: 'Kauf wiederherstellen',
    data: 'Deine Daten',
    livesOnPhone: 'Deine Daten liegen auf diesem Handy und in dessen eigenem Backup.',
    livesInBrowser:
      'Deine Daten liegen nur in diesem Browser. Löschst du seine Websitedaten, sind sie weg.',
    livesInCloud: 'Deine Daten liegen auf diesem Gerät und zusätzlich in deinem Backup-Konto.',
    export: 'CSV exportieren',
    exporting: 'urges.csv wird erstellt…',
    deleteAll: 'Alle Daten löschen',
  },
  pro: {
    title: 'Pro',
    headline: 'Ganz wie du willst',
    terms: 'Einmal kaufen, kein Abo.',
    unlocks: {
      categories: 'Beliebig viele Kategorien',
      themes: 'Alle zehn Farben',
      backup: 'Cloud-Backup und Abgleich',
      lengths: 'Bedenkzeit von 24 Stunden bis 14 Tagen',
      export: 'CSV-Export',
    },
    cameFor: {
      categories:
        'Deine fünf kostenlosen Kategorien sind belegt. Mit Pro legst du so viele an, wie du magst.',
      themes: 'Die Farbe Limette ist kostenlos. Pro bringt neun weitere Farben.',
      backup:
        'Ein Backup in deinem eigenen Konto und dieselben Wünsche und Serien auf jedem Gerät.',
      lengths:
        'Kostenlos dauert die Bedenkzeit 72 Stunden. Mit Pro wählst du sie für jeden Wunsch und legst deine übliche fest.',
      export: 'Alle Wünsche in einer Datei, bereit für deine Tabelle.',
    },
    included: 'In Pro enthalten',
    alsoIncluded: 'Außerdem in Pro',
    noPayment: 'Diese Version nimmt keine Zahlung an: „Kaufen“ schaltet Pro gratis frei.',
    buy: 'Kaufen',
    restore: 'Wiederherstellen',
    outcome: {
      cancelled: 'Es wurde nichts gekauft.',
      failed:
        'Das hat nicht geklappt, und nichts wurde abgebucht. Du kannst es noch einmal versuchen.',
      nothingToRestore: 'Nichts zum Wiederherstellen',
    },
  },
  themes: {
    lime: 'Limette',
    emerald: 'Smaragd',
    teal: 'Petrol',
    sky: 'Himmel',
    indigo: 'Indigo',
    violet: 'Violett',
    pink: 'Pink',
    rose: 'Rosé',
    orange: 'Orange',
    amber: 'Bernstein',
  },
  reminder: {
    channels: { sounding: 'Bedenkzeit vorbei', silent: 'Bedenkzeit vorbei, lautlos' },
    title: 'Bereit zum Entscheiden',
    body: 'Die Bedenkzeit für „{{name}}“ ({{price}}) ist vorbei. Entscheide ganz in Ruhe.',
    buttons: { letGo: 'Loslassen', waitAgain: 'Noch warten' },
    weeklyTitle_one: '{{count}} Wunsch ist bereit',
    weeklyTitle_other: '{{count}} Wünsche sind bereit',
    weeklyBody: 'Entscheide ganz in Ruhe.',
  },
  storage: {
    unsaved:
      'Deine letzten Änderungen sind noch nicht gespeichert, weil dieses Gerät voll oder ausgelastet ist. Lass die App offen und schaff etwas Platz, dann werden sie von selbst gespeichert.',
    damaged:
      'Einige gespeicherte Daten waren beschädigt oder fehlten. Alles, was lesbar war, ist hier.',
    lost: {
      urge: 'Es können Wünsche fehlen, daher stimmen deine gesparte Summe und deine Serien vielleicht nicht.',
      category: 'Es können Kategorien fehlen. Deren Wünsche stehen unter „Ohne Kategorie“.',
      settings:
        'Deine Einstellungen wurden vielleicht zurückgesetzt. Prüfe deine Währung unter „Optionen“.',
      document:
        'Vielleicht wurdest du vom Backup abgemeldet, oder ein angefangenes Formular ging verloren.',
      other: 'Es scheint nichts zu fehlen, aber prüfe deine letzten Änderungen.',
    },
    offlineNeedsHttps:
      'Deine Daten bleiben in diesem Browser, aber unter dieser Adresse öffnet sich die App nicht offline. Dafür braucht es HTTPS.',
    unreadable: 'Deine Daten ließen sich nicht öffnen',
    unreadableHelp: 'Nichts wurde geändert. Versuch es noch einmal oder starte das Gerät neu.',
    newerFormat: 'Deine Daten stammen aus einer neueren Version',
    newerFormatHelp:
      'Sie sind unverändert. Aktualisiere die App oder lade sie neu, um die Daten zu öffnen.',
  },
};

export const pages = {
  web: {
    shortName: 'Pause',
    description:
      'Parke den Kaufwunsch, warte ab und lass ihn dann los oder kauf ohne schlechtes Gewissen.',
    returning: {
      title: 'Anmeldung bei Impulse Spending Pause',
      heading: 'Zurück zur App',
      help: 'Falls dieses Fenster offen bleibt, kannst du es schließen.',
      link: 'Impulse Spending Pause öffnen',
    },
  },
  fields: {
    email: 'E-Mail',
    password: 'Passwort',
    currentPassword: 'Aktuelles Passwort',
    newPassword: 'Neues Passwort',
    newPasswordHint: 'Mindestens {{shortest}} Zeichen.',
    recoveryCode: 'Notfallcode',
  },
  common: {
    continue: 'Weiter',
    tryAgain: 'Erneut versuchen',
    backToSignIn: 'Zurück zur Anmeldung',
    forgotPassword: 'Passwort vergessen?',
  },
  signIn: {
    title: 'Sichere deinen Fortschritt',
    intro:
      'Melde dich an oder erstelle ein Konto, damit deine Wünsche und Serien auf all deinen Geräten sicher sind.',
    introClosed:
      'Melde dich an, damit deine Wünsche und Serien auf all deinen Geräten sicher sind. Neue Konten sind hier nicht möglich.',
    passwordHint: 'Neu hier? Wähle mindestens {{shortest}} Zeichen.',
    submit: 'Anmelden',
    create: 'Konto erstellen',
    manage: 'Konto oder verlorenes Gerät verwalten',
    emailUse:
      'Deine E-Mail-Adresse ist nur der Name deines Kontos. Es wird nie etwas an sie gesendet.',
  },
  recovery: {
    title: 'Passwort zurücksetzen',
    intro: 'Verwende den Notfallcode, den du beim Erstellen deines Kontos gespeichert hast.',
    submit: 'Passwort zurücksetzen',
    noCode:
      'Kein Code? Was auf deinem Gerät ist, ist sicher. Erstelle ein Konto mit einer anderen E-Mail-Adresse und sichere deine Daten dort.',
  },
  account: {
    title: 'Konto verwalten',
    intro: 'Sieh dir deine Geräte an, melde eines ab oder ändere Passwort oder Notfallcode.',
  },
  manage: {
    title: 'Dein Konto',
    devices: 'Geräte',
    devicesHelp:
      'Das Backup enthält, was jedes Gerät bis zu seiner letzten Aktivität gesendet hat. Ein abgemeldetes Gerät behält seine Daten, erreicht aber dein Backup nicht mehr.',
    noDevices: 'Kein Gerät ist angemeldet.',
    oldApp:
      'Alte Version der App: Änderungen dort können ohne Hinweis ersetzt werden, und sie kann Daten von vor „Alle Daten löschen“ senden. Aktualisiere sie.',
    unnamedDevice: 'Gerät ohne Namen',
    browserOn: '{{browser}} auf {{system}}',
    appOn: 'Die App auf {{system}}',
    lastSeen: 'Zuletzt aktiv: {{ago}}',
    lastSeenLately: 'In der letzten Stunde aktiv',
    signedIn: 'Angemeldet: {{ago}}',
    signedInLately: 'In der letzten Stunde angemeldet',
    signOut: 'Abmelden',
    signOutOthers: 'Andere Geräte abmelden',
    signOutAll: 'Alle Geräte abmelden',
    deviceSignedOut: 'Das Gerät ist abgemeldet.',
    passwordHelp: 'Deine Geräte fragen dann nach dem neuen.',
    changePassword: 'Passwort ändern',
    recoveryCodeHelp: 'Ein neuer Code ersetzt deinen bisherigen.',
    replaceCode: 'Neuen Notfallcode erstellen',
    continue: 'Weiter zur App',
  },
  done: {
    created: {
      title: 'Speichere deinen Notfallcode',
      text: 'Dein Konto ist bereit. Wenn du dein Passwort vergisst, kommst du nur mit diesem Code wieder hinein.',
    },
    recovered: {
      title: 'Speichere deinen neuen Notfallcode',
      text: 'Dein Passwort ist geändert, und deine Geräte fragen nach dem neuen. Der alte Code ist verbraucht.',
    },
    codeReplaced: {
      title: 'Speichere deinen neuen Notfallcode',
      text: 'Der alte Code gilt nicht mehr. Wenn du dein Passwort vergisst, kommst du mit diesem wieder hinein.',
    },
    passwordChanged: {
      title: 'Passwort geändert',
      text: 'Deine Geräte fragen nach dem neuen. Dein Notfallcode bleibt gleich.',
    },
    signedOut: {
      title: 'Geräte abgemeldet',
      text: 'Kein Gerät erreicht dein Backup, bis es sich mit deinem Passwort anmeldet.',
    },
    keepCode:
      'Er gilt für {{email}} und wird nicht mehr angezeigt, sobald du diese Seite verlässt. Schreib ihn auf oder speichere ihn in einem Passwortmanager.',
    closePage: 'Du kannst diese Seite schließen und zur App zurückkehren.',
  },
  problem: {
    badLink: {
      title: 'Mit diesem Link klappt die Anmeldung nicht',
      text: 'Schließe diese Seite und wähle in der App unter „Optionen“ den Punkt „Anmelden“.',
    },
    expiredForm: {
      title: 'Die Seite war abgelaufen',
      text: 'Nichts wurde geändert. Passiert das wieder, erlaube Cookies für diese Website.',
    },
    expiredTicket: {
      title: 'Zum Abschluss anmelden',
      text: 'Die Seite war abgelaufen, aber deine Änderungen sind gespeichert.',
    },
    other: { title: 'Das hat nicht geklappt', text: 'Was auf deinem Gerät ist, ist sicher.' },
  },
  formProblem: {
    emailRequired: 'Gib deine E-Mail-Adresse ein.',
    notAnEmail: 'Gib eine Adresse wie name@example.com ein.',
    emailTaken: 'Zu dieser Adresse gibt es schon ein Konto. Wähle stattdessen „Anmelden“.',
    passwordRequired: 'Gib dein Passwort ein.',
    newPasswordRequired: 'Wähle ein Passwort.',
    passwordTooShort: 'Verwende mindestens {{shortest}} Zeichen.',
    passwordTooLong: 'Verwende höchstens {{longest}} Zeichen.',
    wrongPassword: 'E-Mail und Passwort passen zu keinem Konto.',
    codeRequired: 'Gib deinen Notfallcode ein.',
    wrongCode: 'E-Mail und Notfallcode passen zu keinem Konto.',
    signUpClosed: 'Dieser Server nimmt keine neuen Konten an.',
    noIntent: 'Wähle eine der Schaltflächen unten.',
    overtaken: 'Das Konto wurde gerade woanders geändert. Versuch es noch einmal.',
    sessionEnded: 'Die Seite war abgelaufen. Gib dein Passwort ein, um sie wieder zu öffnen.',
    tooManyTries_one: 'Zu viele Versuche. Versuch es in {{count}} Minute wieder.',
    tooManyTries_other: 'Zu viele Versuche. Versuch es in {{count}} Minuten wieder.',
    tooManySignUps_one:
      'Aus diesem Netzwerk wurden zu viele Konten erstellt. Versuch es in {{count}} Minute wieder.',
    tooManySignUps_other:
      'Aus diesem Netzwerk wurden zu viele Konten erstellt. Versuch es in {{count}} Minuten wieder.',
  },
};
