/**
 * French, model-translated. Voice: tu, calm and brief, with buttons in the infinitive.
 *
 * Glossary:
 * urge: envie
 * park: mettre en pause
 * on ice: en pause
 * cooling off / the wait: en réflexion / le délai (de réflexion)
 * ready to decide: à décider
 * let it go: laisser passer (afterwards, une envie passée)
 * kept: économisé
 * undo: défaire (annuler is cancel)
 * buy: acheter
 * category: catégorie
 * streak / run: série
 * days clean: jours sans achat
 * backup: sauvegarde
 * copy (file): copie
 * device: appareil
 * recovery code: code de récupération
 */
export const app = {
  deleteAll: {
    title: 'Supprimer toutes les données ?',
    body: 'Les envies, catégories et réglages de cet appareil seront tous effacés pour de bon. Tu gardes Pro.',
    bodySignedIn:
      'Les envies, catégories et réglages seront tous effacés pour de bon : ici, dans la sauvegarde de {{email}} et sur ses autres appareils à leur prochaine synchronisation. Un appareil dont des changements n’ont jamais été sauvegardés demandera d’abord. Tu gardes Pro.',
    bodySignedOut:
      'Les envies, catégories et réglages de cet appareil seront tous effacés pour de bon. Tu gardes Pro. Cet appareil est déconnecté : la sauvegarde de {{email}} et tes autres appareils gardent donc leurs données.',
    reachCloud: 'Se connecter pour supprimer aussi la sauvegarde',
    word: 'SUPPRIMER',
    label: 'Écris {{word}} pour confirmer',
    mismatch: 'Écris {{word}} en majuscules.',
    confirm: 'Tout supprimer',
  },
  backup: {
    title: 'Sauvegarde',
    signIn: 'Se connecter',
    signInHelp: 'Garde une sauvegarde dans le cloud et retrouve-la sur tes autres appareils.',
    signInAgain: 'Reconnecte-toi pour reprendre la sauvegarde. Rien n’est perdu sur cet appareil.',
    signInToDelete: 'Reconnecte-toi pour que l’appli puisse accéder à ta sauvegarde.',
    notStarted: 'Pour lancer la sauvegarde, touche « Synchroniser »',
    signInProblem: {
      failed: 'La connexion n’a pas abouti. Vérifie ton réseau et réessaie.',
      popupBlocked:
        'Le navigateur a bloqué la fenêtre de connexion. Autorise les pop-up pour ce site et réessaie.',
      needsHttps:
        'La connexion nécessite HTTPS. Ouvre l’appli à une adresse en https:// pour utiliser la sauvegarde.',
    },
    signOut: 'Se déconnecter',
    signOutHelp: 'Tes données restent sur cet appareil.',
    signOutTitle: 'Se déconnecter maintenant ?',
    signOutWaiting_one:
      '{{count}} changement n’est pas encore sauvegardé. Il reste sur cet appareil et n’arrivera dans la sauvegarde et sur tes autres appareils qu’à ta prochaine connexion ici.',
    signOutWaiting_many:
      '{{count}} changements ne sont pas encore sauvegardés. Ils restent sur cet appareil et n’arriveront dans la sauvegarde et sur tes autres appareils qu’à ta prochaine connexion ici.',
    signOutWaiting_other:
      '{{count}} changements ne sont pas encore sauvegardés. Ils restent sur cet appareil et n’arriveront dans la sauvegarde et sur tes autres appareils qu’à ta prochaine connexion ici.',
    signOutAnyway: 'Se déconnecter quand même',
    syncNow: 'Synchroniser',
    manage: 'Mot de passe et appareils',
    manageHelp: 'Change ou réinitialise ton mot de passe, ou déconnecte un téléphone perdu.',
    off: 'Sauvegarde désactivée',
    needsPro: 'Sans Pro, la sauvegarde est suspendue',
    needsAnswer: 'La sauvegarde attend ta réponse',
    syncing: 'Synchronisation…',
    uploading: 'Sauvegarde : {{done}} sur {{total}}…',
    downloading: 'Restauration… {{done}} pour l’instant',
    error: 'Sauvegarde suspendue. Nouvel essai à venir',
    lastBackup: 'Dernière sauvegarde : {{time}}',
    never: 'Pas encore de sauvegarde',
    waiting_one: '{{count}} changement en attente',
    waiting_many: '{{count}} changements en attente',
    waiting_other: '{{count}} changements en attente',
    attention: {
      restoreUnfinished:
        'La restauration de ta sauvegarde n’est pas terminée : il peut manquer des envies, et les totaux peuvent être trop bas.',
      overdue_one: 'Depuis le {{date}}, {{count}} changement attend d’être sauvegardé.',
      overdue_many:
        '{{count}} changements attendent d’être sauvegardés (certains depuis le {{date}}).',
      overdue_other:
        '{{count}} changements attendent d’être sauvegardés (certains depuis le {{date}}).',
      tryAgain: 'Réessayer',
    },
    queuedWipe: {
      thisAccount:
        '« Supprimer toutes les données » n’a pas encore été appliqué à ta sauvegarde. Ce sera fait dès que le serveur sera joignable.',
      earlierAccount:
        '« Supprimer toutes les données » n’a pas été appliqué à la sauvegarde d’un compte que tu as déconnecté. Si cela dure, connecte-toi à ce compte pour terminer.',
      needsSignIn:
        '« Supprimer toutes les données » n’a pas encore été appliqué à ta sauvegarde. Reconnecte-toi pour terminer.',
      confirm:
        '« Supprimer toutes les données » a été utilisé sur cet appareil le {{date}}, lors d’une connexion précédente. Effacer aussi les données de l’appli dans ta sauvegarde et sur tes autres appareils ? Ce qui se trouve maintenant sur cet appareil reste.',
      erase: 'Effacer aussi la sauvegarde',
      keep: 'Garder la sauvegarde',
    },
    counts:
      'Envies et catégories : {{onDevice}} sur cet appareil, {{inBackup}} dans la sauvegarde.',
    unsentAtWipe: {
      question_one:
        '« Supprimer toutes les données » a été utilisé sur ton compte, mais {{count}} envie ou catégorie d’ici n’a peut-être jamais été sauvegardée. L’effacer aussi ?',
      question_many:
        '« Supprimer toutes les données » a été utilisé sur ton compte, mais {{count}} envies et catégories d’ici n’ont peut-être jamais été sauvegardées. Les effacer aussi ?',
      question_other:
        '« Supprimer toutes les données » a été utilisé sur ton compte, mais {{count}} envies et catégories d’ici n’ont peut-être jamais été sauvegardées. Les effacer aussi ?',
      others: 'Autres envies et catégories ici, qui restent dans tous les cas : {{others}}.',
      keep_one: 'La garder',
      keep_many: 'Les garder',
      keep_other: 'Les garder',
      erase_one: 'L’effacer aussi',
      erase_many: 'Les effacer aussi',
      erase_other: 'Les effacer aussi',
    },
    deleteAccount: 'Supprimer le compte',
    deleteAccountSignedOut: 'Tu as un compte de sauvegarde ? Tu peux le supprimer sans Pro.',
    deleteAccountTitle: 'Supprimer ton compte ?',
    deleteAccountBody:
      'Le compte {{email}} et sa sauvegarde seront supprimés pour de bon. Tous tes appareils seront déconnectés, mais garderont leurs données.',
    deletion: {
      deleted: 'Ton compte et sa sauvegarde sont supprimés.',
      stillThere: 'Cela n’a pas abouti, et ton compte existe toujours. Tu peux réessayer.',
      unknown:
        'Le serveur n’a pas répondu : impossible de savoir si le compte a été supprimé. Tu peux réessayer sans risque.',
      needsSignIn: 'Cet appareil a été déconnecté. Reconnecte-toi pour supprimer le compte.',
    },
    question: {
      title: 'C’est un autre compte',
      body: 'Les données de cet appareil appartiennent à {{previousEmail}}. Que doivent-elles devenir avec {{email}} ? La sauvegarde de {{previousEmail}} reste telle quelle.',
      unsent_one:
        '{{count}} changement fait ici n’est pas arrivé dans le compte {{previousEmail}}, et n’y arrivera alors jamais.',
      unsent_many:
        '{{count}} changements faits ici ne sont pas arrivés dans le compte {{previousEmail}}, et n’y arriveront alors jamais.',
      unsent_other:
        '{{count}} changements faits ici ne sont pas arrivés dans le compte {{previousEmail}}, et n’y arriveront alors jamais.',
      add: 'Les ajouter à ce compte',
      replace: 'Les remplacer par la sauvegarde de ce compte',
      replaceHelp: 'Les remplacer efface tout ce qui se trouve sur cet appareil.',
    },
    lost: {
      kept: 'Tu as laissé passer « {{name}} » sur un appareil, mais un changement plus récent sur un autre a pris le dessus.',
      bought:
        'Tu as acheté « {{name}} » sur un appareil, mais un changement plus récent sur un autre a pris le dessus.',
      changed:
        'Tu as modifié « {{name}} » sur un appareil, mais un changement plus récent sur un autre a pris le dessus.',
      settings: 'Des réglages choisis sur un appareil ont été remplacés par ceux d’un autre.',
      keptThenDeleted:
        'Tu as laissé passer « {{name}} » sur un appareil, mais cette envie a été supprimée sur un autre.',
      boughtThenDeleted:
        'Tu as acheté « {{name}} » sur un appareil, mais cette envie a été supprimée sur un autre.',
      changedThenDeleted:
        'Tu as modifié « {{name}} » sur un appareil, mais cet élément a été supprimé sur un autre.',
      name: 'Le nom choisi : {{value}}',
      note: 'Ta note : {{value}}',
      price: 'Ton prix : {{value}}',
      currency: 'Ta devise : {{value}}',
      theme: 'Le thème choisi : {{value}}',
      putBack: 'Rétablir',
      more_one:
        '{{count}} autre changement a été remplacé. Il s’affichera une fois ceux-ci réglés.',
      more_many:
        '{{count}} autres changements ont été remplacés. Ils s’afficheront au fur et à mesure.',
      more_other:
        '{{count}} autres changements ont été remplacés. Ils s’afficheront au fur et à mesure.',
    },
    notice: {
      wipedElsewhere:
        '« Supprimer toutes les données » a été utilisé sur ton compte : ce que contenait la sauvegarde est donc effacé ici aussi.',
      sparedByWipe:
        'Un autre appareil a sauvegardé des données que la suppression ne couvrait pas : elles n’ont donc pas été effacées. Pour les effacer, utilise à nouveau « Supprimer toutes les données » depuis ce compte.',
      joinedBackup:
        'À ta connexion, ta sauvegarde datait du {{date}}. Ce qui a été fait ensuite sur un autre appareil n’arrive que s’il se synchronise.',
      serverRestored:
        'Le serveur de sauvegarde a été restauré à partir d’une copie antérieure ({{date}}). Chacun de tes appareils envoie ce qui manque dès qu’il se connecte. Les modifications qu’aucun appareil n’a plus peuvent être annulées, y compris les suppressions.',
      oldAppSeen:
        'Une ancienne version de l’appli utilise aussi cette sauvegarde. Ses modifications peuvent être remplacées sans avertissement, et elle peut envoyer des données antérieures à « Supprimer toutes les données ». Mets l’appli à jour sur l’autre appareil.',
      accountDeleted:
        'Ton compte de sauvegarde a été supprimé, et cet appareil est donc déconnecté. Ses données sont toujours là.',
      accountWipedAndDeleted:
        'Toutes les données ont été supprimées sur un autre appareil, puis le compte. Les données sont donc effacées ici aussi, et cet appareil est déconnecté.',
      rejected_one:
        'La sauvegarde n’a pas accepté {{count}} élément. Il est en sécurité sur cet appareil.',
      rejected_many:
        'La sauvegarde n’a pas accepté {{count}} éléments. Ils sont en sécurité sur cet appareil.',
      rejected_other:
        'La sauvegarde n’a pas accepté {{count}} éléments. Ils sont en sécurité sur cet appareil.',
      unreadable_one: '{{count}} élément de ta sauvegarde est illisible. Il a été mis de côté.',
      unreadable_many:
        '{{count}} éléments de ta sauvegarde sont illisibles. Ils ont été mis de côté.',
      unreadable_other:
        '{{count}} éléments de ta sauvegarde sont illisibles. Ils ont été mis de côté.',
    },
  },
  categories: {
    add: 'Ajouter une catégorie',
    addShort: 'Ajouter',
    overFreeLimit: 'Elles restent toutes actives. Pour en ajouter une, il faut Pro.',
    empty: 'Ajoute ce dont tu veux te passer un moment, comme le café ou les vêtements.',
    suggestions: 'Ajouter d’un geste',
    addSuggestion: 'Ajouter {{name}}',
    suggested: {
      coffee: 'Café',
      clothes: 'Vêtements',
      takeaway: 'Restos',
      gadgets: 'Gadgets',
      beauty: 'Beauté',
      books: 'Livres',
    },
    daysClean_one: 'jour sans achat',
    daysClean_many: 'jours sans achat',
    daysClean_other: 'jours sans achat',
    best_one: 'Record : {{count}} jour',
    best_many: 'Record : {{count}} jours',
    best_other: 'Record : {{count}} jours',
    kept: '{{amount}} d’économies',
    keptInOthers: '{{amounts}} dans d’autres devises',
    spokenClean_one: '{{count}} jour sans achat',
    spokenClean_many: '{{count}} jours sans achat',
    spokenClean_other: '{{count}} jours sans achat',
    spokenBest_one: 'meilleure série {{count}} jour',
    spokenBest_many: 'meilleure série {{count}} jours',
    spokenBest_other: 'meilleure série {{count}} jours',
    freePlaces: 'Catégories gratuites utilisées : {{used}} sur {{limit}}',
  },
  categoryForm: {
    addTitle: 'Nouvelle catégorie',
    editTitle: 'Modifier',
    namePlaceholder: 'Café, vêtements…',
    emoji: 'Emoji',
    ownEmoji: 'Ou l’emoji de ton choix',
    daysClean: 'Jours sans achat jusqu’ici',
    startedDaysAgo: 'Jours depuis le début',
    startsNow: 'Ta série commence maintenant',
    startsOn: 'Sans achat depuis le {{date}}',
    pickDate: 'Choisir une date',
    typeDays: 'Saisir les jours',
    startDate: 'Date de début',
    startedOn_one: 'Début le {{date}}, ce qui te fait {{count}} jour sans achat.',
    startedOn_many: 'Début le {{date}}, ce qui te fait {{count}} jours sans achat.',
    startedOn_other: 'Début le {{date}}, ce qui te fait {{count}} jours sans achat.',
    bestIsStored_one: 'Ton record actuel, {{count}} jour, est conservé.',
    bestIsStored_many: 'Ton record actuel, {{count}} jours, est conservé.',
    bestIsStored_other: 'Ton record actuel, {{count}} jours, est conservé.',
    best: 'Meilleure série jusqu’ici',
    bestHelp: 'En jours, avant de commencer à compter ici',
    bestOnRecord_one: 'En jours, si elle bat ton record ici, qui est de {{count}} jour',
    bestOnRecord_many: 'En jours, si elle bat ton record ici, qui est de {{count}} jours',
    bestOnRecord_other: 'En jours, si elle bat ton record ici, qui est de {{count}} jours',
    delete: 'Supprimer la catégorie',
    deleteTitle: 'Supprimer la catégorie « {{name}} » ?',
    deleteBody:
      'Sa série disparaît. Ses envies et l’argent économisé restent, dans « Sans catégorie ».',
    deleteBestBody_one:
      'Sa série disparaît : dans Progrès, ta meilleure série passe de {{from}} à {{count}} jour. Ses envies et l’argent économisé restent, dans « Sans catégorie ».',
    deleteBestBody_many:
      'Sa série disparaît : dans Progrès, ta meilleure série passe de {{from}} à {{count}} jours. Ses envies et l’argent économisé restent, dans « Sans catégorie ».',
    deleteBestBody_other:
      'Sa série disparaît : dans Progrès, ta meilleure série passe de {{from}} à {{count}} jours. Ses envies et l’argent économisé restent, dans « Sans catégorie ».',
  },
  emojiWords: {
    coffee: 'café cafés cafe cafes latte lattes thé thés cappuccino expresso',
    clothes:
      'vêtements vêtement vetements habits fringues mode chemises robe robes jean jeans tenues',
    shoes: 'chaussures chaussure baskets sneakers bottes souliers',
    beauty: 'beauté beaute maquillage cosmétiques cosmétique soins skincare parfum parfums ongles',
    jewellery: 'bijoux bijou bagues bague colliers montres montre accessoires',
    gadgets:
      'gadgets gadget tech électronique informatique écouteurs audio musique vinyles disques',
    apps: 'applis appli apps applications téléphone téléphones smartphone abonnements abonnement',
    games: 'jeux jeu gaming jouets jouet',
    books: 'livres livre bouquins romans bd manga mangas magazines papeterie',
    takeaway:
      'restos resto restaurants restaurant emporter livraison livraisons repas plats déjeuners food',
    sweets: 'bonbons sucreries chocolat chocolats snacks friandises gâteaux pâtisseries',
    drinks: 'boissons vin vins bière bières alcool cocktails apéro apéros bar bars',
    home: 'maison meubles meuble déco deco décoration bougies cuisine',
    plants: 'plantes plante jardin jardinage fleurs',
    crafts: 'loisirs créatifs art hobby hobbies laine tricot couture bricolage',
    sport: 'sport sports vélo vélos cyclisme fitness gym muscu',
    travel: 'voyages voyage vacances vols séjours',
  },
  category: {
    title: 'Catégorie',
    since: 'Depuis le {{date}}',
    bestStreak: 'Meilleure série',
    kept: 'Économisé',
    nextMilestone_one: 'Prochain cap : {{count}} jour',
    nextMilestone_many: 'Prochain cap : {{count}} jours',
    nextMilestone_other: 'Prochain cap : {{count}} jours',
    toGo: 'Encore {{time}}',
    bought: 'J’ai fait un achat',
    earlierRuns: 'Séries précédentes',
    runDates: '{{from}} – {{to}}',
    urges: 'Envies',
    gone: 'Cette catégorie n’est plus là',
  },
  calendar: {
    previous: 'Mois précédent',
    next: 'Mois suivant',
    today: 'aujourd’hui',
    spokenClean: 'sans achat',
    letGoCount_one: '{{count}} envie passée',
    letGoCount_many: '{{count}} envies passées',
    letGoCount_other: '{{count}} envies passées',
    boughtCount_one: '{{count}} achat',
    boughtCount_many: '{{count}} achats',
    boughtCount_other: '{{count}} achats',
    cleanCount_one: '{{count}} journée sans achat',
    cleanCount_many: '{{count}} journées sans achat',
    cleanCount_other: '{{count}} journées sans achat',
    cleanDay: 'Aucun achat ce jour-là.',
    beforeStart: 'C’est avant le début de la catégorie.',
    recordPurchase: 'Noter un achat',
  },
  day: {
    today: 'Aujourd’hui',
    yesterday: 'Hier',
    earlier: 'Avant',
    addTime: 'Ajouter l’heure',
    time: 'Heure',
    timePlaceholder: '18:30',
    notATime: 'Écris l’heure sous la forme 18:30.',
  },
  purchase: {
    title: 'J’ai fait un achat',
    defaultName: 'Achat ({{category}})',
    beforeParking:
      'Tu as mis cette envie en pause le {{date}}. Choisis ce jour-là ou une date plus récente.',
    what: 'C’était quoi ?',
    somethingElse: 'Autre chose',
    when: 'Quand as-tu fait cet achat ?',
    whenLetGo: 'Quand as-tu laissé passer cette envie ?',
    movesRun_zero: 'Une nouvelle série « {{category}} » commence, à 0 jour sans achat.',
    movesRun_one: 'Cela fait {{count}} jour sans achat pour « {{category}} ».',
    movesRun_many: 'Cela fait {{count}} jours sans achat pour « {{category}} ».',
    movesRun_other: 'Cela fait {{count}} jours sans achat pour « {{category}} ».',
    inEarlierRun:
      'Cela tombe dans une ancienne série « {{category}} ». La série en cours continue.',
    beforeStart: 'C’est avant le début de « {{category}} » : sa série continue.',
    bestChanges_one: 'Ton record passe de {{from}} à {{count}} jour.',
    bestChanges_many: 'Ton record passe de {{from}} à {{count}} jours.',
    bestChanges_other: 'Ton record passe de {{from}} à {{count}} jours.',
  },
  home: {
    title: 'Pause',
    kept: 'Argent économisé',
    onIce: '{{amount}} en pause',
    history: 'Historique',
    streaks: 'Jours sans achat',
    streakSpoken_one: '{{name}} : {{count}} jour sans achat',
    streakSpoken_many: '{{name}} : {{count}} jours sans achat',
    streakSpoken_other: '{{name}} : {{count}} jours sans achat',
    moreStreaks: '+{{count}}',
    moreStreaksSpoken_one: '{{count}} autre catégorie',
    moreStreaksSpoken_many: '{{count}} autres catégories',
    moreStreaksSpoken_other: '{{count}} autres catégories',
    milestone_one: '{{category}} : premier jour sans achat',
    milestone_many: '{{category}} : déjà {{count}} jours sans achat',
    milestone_other: '{{category}} : déjà {{count}} jours sans achat',
    otherMilestones: 'Et aussi : {{list}}',
    park: 'Mettre une envie en pause',
    empty: 'Rien en pause. Note ici ta prochaine envie.',
    howItWorks:
      'Une envie ? Mets-la en pause, attends un peu, puis laisse-la passer ou achète. Il n’y a pas de mauvais choix.',
    restoreFirst: 'Restaurer Pro et ta sauvegarde',
    signInToRestore: 'Se connecter pour retrouver ta sauvegarde',
  },
  urge: {
    title: 'Envie',
    status: { cooling: 'En réflexion', ready: 'À décider', kept: 'Économisé', bought: 'Acheté' },
    decidedOn: { kept: 'Économisé · {{date}}', bought: 'Acheté · {{date}}' },
    yourNote: 'Ta note',
    waited: 'Tu as attendu {{time}}',
    neverParked: 'Acheté sans attendre',
    parked: 'Début',
    ends: 'Fin du délai',
    ended: 'Délai écoulé',
    waitedAgain: 'Délai prolongé le',
    decided: { kept: 'Envie passée le', bought: 'Acheté le' },
    comesOffTotal: 'Cela retire {{amount}} de ton total économisé, ainsi que {{xp}} XP.',
    gone: 'Cette envie n’est plus là',
    goneHelp: 'Elle a peut-être été supprimée sur cet appareil ou sur un autre.',
  },
  decide: {
    letGo: 'Laisser passer',
    letGoNow: 'Laisser passer maintenant',
    buy: 'Acheter',
    waitAgain: 'Prolonger',
    undo: 'Défaire',
    keeps: 'Tu économises {{amount}}',
    keepsWithXp: 'Tu économises {{amount}} et gagnes {{xp}} XP',
    restartsStreak: 'Ta série « {{category}} » repart de zéro',
    restartsStreakOf_one: 'Ta série « {{category}} » de {{count}} jour repart de zéro',
    restartsStreakOf_many: 'Ta série « {{category}} » de {{count}} jours repart de zéro',
    restartsStreakOf_other: 'Ta série « {{category}} » de {{count}} jours repart de zéro',
    waitsFor: '{{time}} de plus',
    resumes: 'Reprend jusqu’au {{time}}',
    alreadyBought: 'Je l’ai déjà acheté',
    boughtAfterAll: 'Finalement acheté',
    notBought: 'Je ne l’ai pas acheté',
    waitsUntil: 'De nouveau en pause jusqu’au {{time}}',
    undoReopens: 'L’envie sera de nouveau à décider',
    undoRemoves: 'Cet achat sera retiré',
  },
  outcome: {
    kept: '{{amount}} d’économies',
    letGo: 'Tu as laissé passer « {{name}} ».',
    xp: '+{{xp}} XP',
    xpAndLevel: '+{{xp}} XP · Niveau {{level}} atteint',
    bought: 'Acheté : {{name}}',
    recorded: 'Achat noté : {{name}}',
    newRun: 'Une nouvelle série « {{category}} » commence.',
    parked: 'En pause : {{name}}',
    waitsAgain: 'Délai prolongé : {{name}}',
    onIceUntil: 'Jusqu’au {{time}}.',
    categoryAdded: 'Catégorie ajoutée : {{name}}',
    setStart: 'Déjà commencé ? Indique le début',
    edited: 'Modifié : {{name}}',
    deleted: 'Supprimé : {{name}}',
    reopened: 'De nouveau à décider : {{name}}',
    putBack: 'Rétabli : {{name}}',
    removed: 'Retiré : {{name}}',
  },
  deleteUrge: {
    title: 'Supprimer « {{name}} » ?',
    waiting: 'Son minuteur et son rappel disparaissent aussi. Ton total ne change pas.',
    boughtInStreak: 'Ta série « {{category}} » sera recalculée sans cet achat.',
    bought: 'Ton total et tes séries ne changent pas.',
  },
  files: {
    saveCopy: 'Enregistrer une copie',
    savingCopy: 'Enregistrement…',
    lastCopy: 'Dernière copie : {{date}}',
    noCopyYet: 'Pas encore de copie',
    openFile: 'Ouvrir un fichier',
    openFileHelp: 'Une copie enregistrée, ou une liste d’envies en CSV',
    openCopy: 'Ouvrir une copie ou une liste d’envies',
    pasteList: 'Coller une liste',
    pasteListHelp: 'Mets plusieurs envies en pause d’un coup',
  },
  eviction: {
    title: 'Mets tes données à l’abri',
    body: 'Ce navigateur peut effacer tes données pour libérer de la place. Safari le fait après sept jours sans visite. Installe l’appli, ou enregistre une copie de temps en temps.',
    install: 'Installer',
    installHelp:
      'Ce navigateur peut effacer tes données. Une fois installée, l’appli les conserve.',
    dismiss: 'Masquer ce conseil',
    howTitle: 'Installer l’appli',
    howOnIphone: 'Sur iPhone ou iPad, touche « Partager », puis « Sur l’écran d’accueil ».',
    howElsewhere:
      'Dans les autres navigateurs, cherche dans le menu « Installer », « Ajouter à l’écran d’accueil » ou « Ajouter au Dock ».',
    startsEmpty:
      'Installée depuis Safari, l’appli démarre vide. Enregistre d’abord une copie ici, puis ouvre-la dans l’appli.',
  },
  importing: {
    title: 'Importer',
    list: 'Ta liste',
    listHelp:
      'Un article par ligne, avec son prix et son lien si tu les as. Les cellules d’un tableur marchent aussi.',
    preview: 'Aperçu',
    editList: 'Modifier la liste',
    confirm: 'Importer',
    reading: 'Lecture… {{percent}} %',
    anotherFile: 'Choisir un autre fichier',
    nothingChanged: 'Rien n’a été modifié',
    done_one: '{{count}} envie importée',
    done_many: '{{count}} envies importées',
    done_other: '{{count}} envies importées',
    doneWithoutUrges: 'Import terminé',
    undone: 'Import annulé',
    summary: {
      nothingNew: 'Rien de nouveau à importer',
      onlyOtherChanges: 'Aucune nouvelle envie',
      added_one: '{{count}} nouvelle envie',
      added_many: '{{count}} nouvelles envies',
      added_other: '{{count}} nouvelles envies',
      categories_one: '{{count}} nouvelle catégorie',
      categories_many: '{{count}} nouvelles catégories',
      categories_other: '{{count}} nouvelles catégories',
      updated_one: '{{count}} sera mise à jour, car la copie est plus récente',
      updated_many: '{{count}} seront mises à jour, car la copie est plus récente',
      updated_other: '{{count}} seront mises à jour, car la copie est plus récente',
      alreadyHere_one: '{{count}} déjà ici',
      alreadyHere_many: '{{count}} déjà ici',
      alreadyHere_other: '{{count}} déjà ici',
      unpriced_one: '{{count}} a besoin d’un prix, sinon elle sera ignorée',
      unpriced_many: '{{count}} ont besoin d’un prix, sinon elles seront ignorées',
      unpriced_other: '{{count}} ont besoin d’un prix, sinon elles seront ignorées',
      unreadable_one: '{{count}} illisible, donc ignorée',
      unreadable_many: '{{count}} illisibles, donc ignorées',
      unreadable_other: '{{count}} illisibles, donc ignorées',
      settings: 'Les réglages de la copie remplacent ceux de cet appareil.',
      uncategorised_one:
        '{{count}} envie ira dans « Sans catégorie », car seules {{limit}} catégories sont gratuites.',
      uncategorised_many:
        '{{count}} envies iront dans « Sans catégorie », car seules {{limit}} catégories sont gratuites.',
      uncategorised_other:
        '{{count}} envies iront dans « Sans catégorie », car seules {{limit}} catégories sont gratuites.',
      doesNotFit:
        'Avec ce qui est déjà ici, cela ferait plus de {{limit}} envies et catégories, le maximum que l’appli peut contenir.',
    },
    dates: {
      question: 'À quel jour correspond {{date}} ?',
      help: 'Toutes les dates du fichier sont lues de la même façon.',
      first: 'Choisis d’abord à quel jour correspond {{date}}.',
    },
    wait: {
      question: 'As-tu déjà attendu pour ces envies ?',
      start: 'Non, lancer le délai',
      waited: 'Oui, je peux décider',
      startHelp_one: 'Chacune attend {{count}} heure à partir de maintenant.',
      startHelp_many: 'Chacune attend {{count}} heures à partir de maintenant.',
      startHelp_other: 'Chacune attend {{count}} heures à partir de maintenant.',
      waitedHelp: 'Elles vont directement dans « À décider ».',
    },
    prices: 'Ajouter un prix',
    priceOf: 'Prix de « {{name}} »',
    priceWas: 'La ligne {{row}} indique « {{text}} ».',
    priceMissing: 'La ligne {{row}} n’a pas de prix.',
    unreadable: 'Lignes ignorées',
    rowProblem: {
      quotes:
        'Ligne {{row}} : un guillemet n’est pas refermé dans « {{text}} », et les lignes suivantes ont pu s’y retrouver prises.',
      tooManyCells:
        'Ligne {{row}} : « {{text}} » a plus de cellules qu’il n’y a de colonnes. Mets entre guillemets droits les cellules qui contiennent un séparateur.',
      lineTooLong: 'Ligne {{row}} : « {{text}} » est trop long pour un seul article.',
      noName: 'Ligne {{row}} : « {{text}} » n’a pas de nom.',
      currency: 'Ligne {{row}} : l’appli ne propose pas la devise de « {{text}} ».',
      link: 'Ligne {{row}} : le lien dans « {{text}} » dépasse {{linkLimit}} caractères.',
      note: 'Ligne {{row}} : la note « {{text}} » dépasse {{noteLimit}} caractères.',
      category: 'Ligne {{row}} : la catégorie « {{text}} » dépasse {{categoryLimit}} caractères.',
      status:
        'Ligne {{row}} : « {{text}} » n’est pas un statut. Utilise « en réflexion », « à décider », « économisé » ou « acheté », ou écarte cette colonne ci-dessous.',
      hours: 'Ligne {{row}} : « {{text}} » n’est pas un délai de 24 à 336 heures.',
      date: 'Ligne {{row}} : « {{text}} » n’est pas une date. Écris-la sous la forme 2027-01-31.',
      futureDate: 'Ligne {{row}} : « {{text}} » est dans le futur.',
      record: 'La ligne {{row}} de la copie est endommagée, au niveau de « {{text}} ».',
    },
    newUrges: 'Nouvelles envies',
    showMore: 'Voir plus',
    columns: {
      title: 'Colonnes',
      unused: 'Aucune colonne',
      numbered: 'Colonne {{number}}',
      withExample: '{{column}} : {{example}}',
      name: 'Nom',
      price: 'Prix',
      currency: 'Devise',
      link: 'Lien',
      category: 'Catégorie',
      note: 'Note',
      status: 'Statut',
      parkedAt: 'Date de mise en pause',
      decidedAt: 'Date de décision',
    },
    problem: {
      empty: 'Il n’y a rien à importer dedans.',
      tooLarge: 'Cela dépasse {{megabytes}} Mo, le maximum que l’appli peut ouvrir.',
      tooManyRecords: 'Il y a plus de {{limit}} lignes, le maximum que l’appli peut contenir.',
      workbook:
        'C’est un classeur de tableur. Enregistre-le en « CSV UTF-8 » et ouvre ce fichier, ou copie ses cellules et utilise « Coller une liste ».',
      notText:
        'Ce n’est pas un fichier texte, mais peut-être une photo ou un document. Choisis une copie enregistrée ou un fichier CSV.',
      notUtf8:
        'Ce texte n’est pas en UTF-8 : ses lettres pourraient mal s’afficher. Réenregistre-le en « CSV UTF-8 », ou copie ses cellules et utilise « Coller une liste ».',
      notACopy:
        'Ce n’est pas une copie enregistrée par cette appli. Choisis-en une, ou un fichier CSV.',
      brokenCopy:
        'La copie est incomplète ou endommagée. Enregistre-la ou télécharge-la à nouveau.',
      newerCopy:
        'La copie vient d’une version plus récente de l’appli. Mets l’appli à jour, puis rouvre la copie.',
      unreadable:
        'Impossible de lire le fichier. Vérifie que son téléchargement est terminé, puis réessaie.',
    },
  },
  appName: 'Impulse Spending Pause',
  pageTitle: '{{screen}} · Impulse Spending Pause',
  common: {
    back: 'Retour',
    cancel: 'Annuler',
    close: 'Fermer',
    delete: 'Supprimer',
    dismiss: 'Masquer',
    edit: 'Modifier',
    loading: 'Chargement',
    optional: 'Facultatif',
    retry: 'Réessayer',
    save: 'Enregistrer',
    showEarlier: 'Voir les précédentes',
    actionOn: '{{action}}, {{name}}',
    inOtherCurrencies: 'dans d’autres devises',
    uncategorised: 'Sans catégorie',
  },
  time: {
    days_one: '{{count}} jour',
    days_many: '{{count}} jours',
    days_other: '{{count}} jours',
    hours_one: '{{count}} heure',
    hours_many: '{{count}} heures',
    hours_other: '{{count}} heures',
    minutes_one: '{{count}} minute',
    minutes_many: '{{count}} minutes',
    minutes_other: '{{count}} minutes',
    daysAndHours: '{{days}} et {{hours}}',
    underAMinute: 'moins d’une minute',
    left: 'Il reste {{time}}',
  },
  typedWords: {
    dayCount: 'j jr jrs jour jours il y a depuis',
    timeOfDay: 'à a h heure heures vers',
  },
  tabs: { Home: 'Accueil', Categories: 'Catégories', Progress: 'Progrès', Settings: 'Réglages' },
  unsaved: {
    title: 'Abandonner ta saisie ?',
    body: 'Elle n’a pas été enregistrée.',
    keep: 'Continuer la saisie',
    discard: 'Abandonner',
  },
  crash: {
    title: 'Cet écran ne répond plus',
    help: 'Tes données sont en sécurité.',
    home: 'Aller à l’accueil',
    notLoaded: 'Impossible de charger cet écran',
    notLoadedHelp: 'Vérifie ta connexion. Une fois chargé, il fonctionne hors ligne.',
  },
  refusal: {
    copyTooLarge:
      'La copie serait trop lourde pour être rouverte. Exporte un CSV, ou utilise la sauvegarde.',
    changed: 'Cela a été décidé ou supprimé ailleurs, et ne peut donc plus être modifié d’ici.',
    undoExpired: 'Une décision peut être annulée pendant 24 heures, et ce délai est écoulé.',
    coolHoursRange: 'Choisis un délai entre 24 heures et 14 jours.',
    recordLimit:
      'L’appli contient jusqu’à {{limit}} envies et catégories. Supprimes-en d’anciennes dans l’Historique pour en ajouter.',
    duplicateName: 'Tu as déjà une catégorie de ce nom.',
    boughtBeforeParked:
      'C’est avant le jour de la mise en pause. Choisis ce jour-là ou une date plus récente.',
    inFuture: 'Ce moment n’est pas encore arrivé. Choisis un moment déjà passé.',
    unexpected: 'Cela n’a pas abouti. Tu peux réessayer.',
  },
  park: {
    title: 'Mettre en pause',
    editTitle: 'Modifier l’envie',
    name: 'Nom',
    namePlaceholder: 'Écris-le, ou colle un lien',
    price: 'Prix',
    understood: 'Prix retenu : {{amount}}',
    currency: 'Devise : {{name}}',
    currencyHelp: 'Pour cette envie seulement. Rien n’est converti.',
    category: 'Catégorie',
    addCategory: 'Ajouter',
    noCategory: 'Aucune',
    link: 'Lien',
    linkPlaceholder: 'La page de l’article',
    openAt: 'Ouvrir sur {{shop}}',
    again: 'Remettre en pause',
    alreadyWaiting: 'Déjà en pause : {{name}} ({{price}}).',
    draftKept: 'Ton brouillon a été conservé.',
    startOver: 'Recommencer',
    earlier: {
      waiting: 'En pause depuis le {{day}} · {{price}}',
      kept: 'Envie passée le {{day}} · {{price}}',
      bought: 'Acheté le {{day}} · {{price}}',
      fill: 'Remplir avec {{name}}. {{what}}',
    },
    replace: {
      title: 'Remplacer le contenu du formulaire ?',
      withItem: 'Il contient du texte non enregistré. « {{name}} » prendrait sa place.',
      withDetails: 'Les nouvelles informations diffèrent de celles que tu as saisies.',
      keep: 'Garder ma saisie',
      confirm: 'Remplacer',
    },
    shared: {
      tooLong:
        'Ce texte dépasse {{limit}} caractères et n’a donc pas été lu. Utilise seulement le nom ou le lien.',
      linkTooLong: 'Le lien dépasse {{limit}} caractères et n’a donc pas été repris.',
    },
    note: 'Note',
    notePlaceholder: 'À te rappeler au moment de décider',
  },
  length: {
    label: 'Délai de réflexion',
    days: 'Jours',
    hours: 'Heures',
    ready: 'À décider',
    atOnce: 'Tout de suite',
    unknown: 'Choisis un délai',
    locked: 'Délai de réflexion : {{length}}. Choisis le tien avec Pro',
  },
  fieldProblem: {
    nameRequired: 'Indique un nom.',
    tooLong: 'Utilise au plus {{limit}} caractères.',
    emoji: 'Choisis un emoji, ou saisis-en un seul.',
    tooLongBy: 'Utilise au plus {{limit}} caractères. Il y en a {{length}}.',
    notDays: 'Saisis un nombre entier de jours, jusqu’à {{limit}}.',
    notALink: 'Saisis une adresse web, comme https://shop.example/lampe.',
    price: {
      pickOrType: 'Choisis le prix, ou saisis-le.',
      required: 'Saisis un prix.',
      notANumber: 'Saisis le prix en chiffres, comme {{example}}.',
      exponent: 'Écris le prix avec tous ses chiffres, sans exposant.',
      negative: 'Un prix ne peut pas être négatif.',
      zero: 'Le prix doit être supérieur à zéro.',
      tooLarge: 'Tu peux saisir au plus {{limit}}.',
      tooLong: 'C’est trop long pour un prix. Saisis seulement le montant.',
      grouping: 'Les séparateurs sont mal placés. Écris-le sous la forme {{example}}.',
      tooManyDecimals: 'Utilise au plus 2 décimales. Pour les milliers, ne mets pas de séparateur.',
      noDecimals: 'Les prix en {{currency}} n’ont pas de décimales. Saisis un montant entier.',
      whichAmount: 'Plusieurs montants sont possibles. Lequel est le prix ?',
      whichCurrency: 'Plusieurs devises s’écrivent ainsi. Laquelle est-ce ?',
      unknownCurrency:
        'L’appli ne propose pas cette devise. Saisis le prix approximatif en {{currency}}.',
    },
  },
  currencies: {
    EUR: 'Euro',
    GBP: 'Livre sterling',
    CHF: 'Franc suisse',
    SEK: 'Couronne suédoise',
    NOK: 'Couronne norvégienne',
    DKK: 'Couronne danoise',
    ISK: 'Couronne islandaise',
    PLN: 'Zloty polonais',
    CZK: 'Couronne tchèque',
    HUF: 'Forint hongrois',
    RON: 'Leu roumain',
    BGN: 'Lev bulgare',
    USD: 'Dollar américain',
    CAD: 'Dollar canadien',
  },
  level: {
    name: 'Niveau {{level}}',
    toNext: '{{xp}} XP avant le niveau {{level}}',
  },
  history: {
    title: 'Historique',
    search: 'Rechercher',
    searchPlaceholder: 'Nom, note ou prix',
    filter: 'Afficher',
    all: 'Tout',
    kept: 'Économisé',
    bought: 'Acheté',
    monthKept: '{{amount}} d’économies',
    jump: 'Aller à un mois',
    showLater: 'Voir les plus récentes',
    showEveryCategory: 'Seulement {{name}}. Afficher toutes les catégories',
    empty: 'Pas encore de décision',
    emptyHelp: 'Les envies que tu laisses passer et tes achats s’afficheront ici.',
    noMatches: 'Aucun résultat',
    noMatchesHelp: 'Essaie un autre mot, ou affiche tout.',
  },
  progress: {
    total: 'Argent économisé',
    letGo_one: 'Sur {{count}} envie, tu en as laissé passer {{letGo}}',
    letGo_many: 'Sur {{count}} envies, tu en as laissé passer {{letGo}}',
    letGo_other: 'Sur {{count}} envies, tu en as laissé passer {{letGo}}',
    chartCurrency: 'Devise affichée ci-dessous',
    bestStreak: 'Meilleure série',
    biggest: 'Économie record',
    bestSpoken: '{{label}} : {{value}}, {{holder}}',
    byMonth: 'Économies par mois',
    keptInYear: 'Économies en {{year}}',
    earlierYear: 'Année précédente',
    laterYear: 'Année suivante',
    mostKept: 'Maximum en {{month}} : {{amount}}',
    monthSpoken_one:
      '{{month}} : {{amount}} d’économies. Sur {{count}} envie, tu en as laissé passer {{letGo}}',
    monthSpoken_many:
      '{{month}} : {{amount}} d’économies. Sur {{count}} envies, tu en as laissé passer {{letGo}}',
    monthSpoken_other:
      '{{month}} : {{amount}} d’économies. Sur {{count}} envies, tu en as laissé passer {{letGo}}',
    byCategory: 'Économies par catégorie',
    allTime: 'Depuis le début',
    noCategory: 'Sans catégorie',
    categorySpoken: '{{name}} : {{amount}} d’économies, {{percent}} du total',
    moreCategories: 'Voir plus de catégories',
    opensHistory: 'Affiche ces décisions dans l’Historique',
    empty: 'Tes progrès s’afficheront ici',
    emptyHelp:
      'Dès que tu auras laissé passer une envie, tu verras tes économies par mois et par catégorie, ainsi que la plus grosse.',
    levelTitle: 'Ton niveau',
    level: 'Niveau',
    xp: 'XP',
    xpRule:
      'Chaque envie que tu laisses passer rapporte 10 XP, plus 1 par unité entière économisée, jusqu’à 50.',
  },
  settings: {
    preferences: 'Préférences',
    currency: 'Devise',
    currencyHelp: 'Les envies gardent leur devise d’origine. Rien n’est converti.',
    language: 'Langue',
    languageHelp: 'Pour cet appareil seulement.',
    deviceLanguage: 'Celle de l’appareil',
    appearance: 'Apparence',
    colorMode: 'Clair ou sombre',
    colorModes: { system: 'Système', light: 'Clair', dark: 'Sombre' },
    theme: 'Thème',
    locked: 'verrouillé',
    defaultLength: 'Délai par défaut',
    defaultLengthHelp: 'Pour tes prochaines envies.',
    reminders: 'Rappels',
    notifications: 'Notifications',
    notificationsHelp:
      'Un seul rappel quand une envie est à décider, sans son de {{from}} à {{until}}.',
    notificationsHelpWeb:
      'Un seul rappel quand une envie est à décider, sans son de {{from}} à {{until}}. Dans un navigateur, les rappels n’arrivent que si l’appli est ouverte.',
    weekly: 'Rappel hebdomadaire',
    weeklyHelp: 'Le dimanche à {{time}}, si une envie est à décider.',
    allowNotifications: 'Autoriser les notifications',
    allowNotificationsHelp: 'Sans cela, aucun rappel ne peut arriver.',
    permission: {
      denied:
        'Les notifications sont bloquées : il n’y a donc pas de rappels. Tes minuteurs continuent dans l’appli.',
      silentDenied:
        'Les rappels silencieux sont bloqués : il n’y en a donc pas pour les délais qui finissent la nuit ou en même temps.',
      unavailable:
        'Ce navigateur ne peut pas afficher de rappels ici. Il faut une adresse en https et, sur iPhone, que l’appli soit sur l’écran d’accueil. Tes minuteurs continuent dans l’appli.',
    },
    notificationsDeniedWeb:
      'Pour les autoriser, ouvre les paramètres de ce site avec l’icône à côté de l’adresse.',
    openSystemSettings: 'Ouvrir les réglages du système',
    remindersFailed:
      'Certains rappels n’ont pas pu être programmés. Tes minuteurs continuent dans l’appli.',
    getPro: 'Passer à Pro',
    proOn: 'Pro est activé',
    proOnHelp: 'Tout est débloqué.',
    restorePurchase: 'Restaurer l’achat',
    data: 'Tes données',
    livesOnPhone: 'Tes données sont sur ce téléphone et dans sa propre sauvegarde.',
    livesInBrowser:
      'Tes données ne sont que dans ce navigateur : effacer les données du site les supprime.',
    livesInCloud: 'Tes données sont sur cet appareil, ainsi que dans ton compte de sauvegarde.',
    export: 'Exporter en CSV',
    exporting: 'Préparation du fichier urges.csv…',
    deleteAll: 'Supprimer toutes les données',
  },
  pro: {
    title: 'Pro',
    headline: 'L’appli à ta façon',
    terms: 'Un seul achat, sans abonnement.',
    unlocks: {
      categories: 'Catégories illimitées',
      themes: 'Les dix thèmes',
      backup: 'Sauvegarde cloud et synchronisation',
      lengths: 'Délais de 24 heures à 14 jours',
      export: 'Export CSV',
    },
    cameFor: {
      categories:
        'Tes cinq catégories gratuites sont utilisées. Avec Pro, ajoutes-en autant que tu veux.',
      themes: 'Le thème Citron vert est gratuit. Pro ajoute neuf autres couleurs.',
      backup:
        'Garde une sauvegarde dans ton propre compte, et les mêmes envies et séries sur chaque appareil.',
      lengths:
        'Le délai gratuit est de 72 heures. Avec Pro, choisis celui de chaque envie, et ton délai par défaut.',
      export: 'Toutes tes envies dans un seul fichier, prêt pour un tableur.',
    },
    included: 'Dans Pro',
    alsoIncluded: 'Aussi dans Pro',
    noPayment: 'Cette version ne demande aucun paiement : « Acheter » débloque Pro gratuitement.',
    buy: 'Acheter',
    restore: 'Restaurer',
    outcome: {
      cancelled: 'Aucun achat n’a été effectué.',
      failed: 'Cela n’a pas abouti, et rien n’a été débité. Tu peux réessayer.',
      nothingToRestore: 'Rien à restaurer',
    },
  },
  themes: {
    lime: 'Citron vert',
    emerald: 'Émeraude',
    teal: 'Turquoise',
    sky: 'Ciel',
    indigo: 'Indigo',
    violet: 'Violet',
    pink: 'Rose',
    rose: 'Framboise',
    orange: 'Orange',
    amber: 'Ambre',
  },
  reminder: {
    channels: { sounding: 'Envies à décider', silent: 'Envies à décider, sans son' },
    title: 'À toi de décider',
    body: 'Le délai pour « {{name}} » ({{price}}) est écoulé. Décide quand tu veux.',
    buttons: { letGo: 'Laisser passer', waitAgain: 'Prolonger' },
    weeklyTitle_one: '{{count}} envie à décider',
    weeklyTitle_many: '{{count}} envies à décider',
    weeklyTitle_other: '{{count}} envies à décider',
    weeklyBody: 'Décide quand tu veux.',
  },
  storage: {
    unsaved:
      'Tes derniers changements ne sont pas encore enregistrés, car cet appareil est plein ou occupé. Garde l’appli ouverte et libère de la place ; ils s’enregistreront tout seuls.',
    damaged:
      'Des données enregistrées étaient endommagées ou manquantes. Tout ce qui a pu être lu est ici.',
    lost: {
      urge: 'Il peut manquer des envies : ton total économisé et tes séries sont peut-être inexacts.',
      category:
        'Il peut manquer des catégories. Leurs envies apparaissent dans « Sans catégorie ».',
      settings: 'Tes réglages ont peut-être été réinitialisés. Vérifie ta devise dans Réglages.',
      document: 'La sauvegarde a peut-être été déconnectée, ou un formulaire en cours perdu.',
      other: 'Rien ne semble perdu, mais vérifie tes derniers changements.',
    },
    offlineNeedsHttps:
      'Tes données sont conservées dans ce navigateur, mais l’appli ne peut pas s’ouvrir hors ligne à cette adresse. Il faut HTTPS pour cela.',
    unreadable: 'Impossible d’ouvrir tes données',
    unreadableHelp: 'Rien n’a été modifié. Réessaie, ou redémarre l’appareil.',
    newerFormat: 'Tes données viennent d’une version plus récente',
    newerFormatHelp: 'Elles sont intactes. Mets à jour ou recharge l’appli pour les ouvrir.',
  },
};

export const pages = {
  web: {
    shortName: 'Pause',
    description:
      'Mets ton envie d’achat en pause, attends un peu, puis laisse-la passer ou achète sans culpabiliser.',
    returning: {
      title: 'Connexion à Impulse Spending Pause',
      heading: 'Retour à l’appli',
      help: 'Si cette fenêtre reste ouverte, tu peux la fermer.',
      link: 'Ouvrir Impulse Spending Pause',
    },
  },
  fields: {
    email: 'E-mail',
    password: 'Mot de passe',
    currentPassword: 'Mot de passe actuel',
    newPassword: 'Nouveau mot de passe',
    newPasswordHint: 'Au moins {{shortest}} caractères.',
    recoveryCode: 'Code de récupération',
  },
  common: {
    continue: 'Continuer',
    tryAgain: 'Réessayer',
    backToSignIn: 'Retour à la connexion',
    forgotPassword: 'Mot de passe oublié ?',
  },
  signIn: {
    title: 'Sauvegarde tes progrès',
    intro:
      'Connecte-toi, ou crée un compte, pour garder tes envies et tes séries à l’abri sur tous tes appareils.',
    introClosed:
      'Connecte-toi pour garder tes envies et tes séries à l’abri sur tous tes appareils. Les inscriptions sont fermées ici.',
    passwordHint: 'Première visite ? Choisis au moins {{shortest}} caractères.',
    submit: 'Se connecter',
    create: 'Créer un compte',
    manage: 'Gérer ton compte ou un appareil perdu',
    emailUse: 'Ton e-mail sert seulement à identifier ton compte. Rien n’y est jamais envoyé.',
  },
  recovery: {
    title: 'Réinitialise ton mot de passe',
    intro: 'Utilise le code de récupération que tu as noté à la création de ton compte.',
    submit: 'Réinitialiser le mot de passe',
    noCode:
      'Pas de code ? Ce qui est sur ton appareil est en sécurité. Crée un compte avec un autre e-mail, et utilise-le pour ta sauvegarde.',
  },
  account: {
    title: 'Gère ton compte',
    intro:
      'Consulte tes appareils, déconnectes-en un, ou change ton mot de passe ou ton code de récupération.',
  },
  manage: {
    title: 'Ton compte',
    devices: 'Appareils',
    devicesHelp:
      'La sauvegarde contient ce que chaque appareil avait envoyé à sa dernière activité. Un appareil déconnecté garde ses données, mais n’a plus accès à ta sauvegarde.',
    noDevices: 'Aucun appareil n’est connecté.',
    oldApp:
      'Ancienne version de l’appli : ses modifications peuvent être remplacées sans avertissement, et elle peut envoyer des données antérieures à « Supprimer toutes les données ». Mets-la à jour.',
    unnamedDevice: 'Appareil sans nom',
    browserOn: '{{browser}} sur {{system}}',
    appOn: 'L’appli sur {{system}}',
    lastSeen: 'Dernière activité {{ago}}',
    lastSeenLately: 'Dernière activité il y a moins d’une heure',
    signedIn: 'Connecté {{ago}}',
    signedInLately: 'Connecté il y a moins d’une heure',
    signOut: 'Déconnecter',
    signOutOthers: 'Déconnecter les autres appareils',
    signOutAll: 'Déconnecter tous les appareils',
    deviceSignedOut: 'L’appareil choisi est déconnecté.',
    passwordHelp: 'Tes appareils demanderont le nouveau.',
    changePassword: 'Changer le mot de passe',
    recoveryCodeHelp: 'Un nouveau code remplace celui que tu as.',
    replaceCode: 'Obtenir un nouveau code de récupération',
    continue: 'Continuer vers l’appli',
  },
  done: {
    created: {
      title: 'Note ton code de récupération',
      text: 'Ton compte est prêt. Si tu oublies ton mot de passe, ce code est le seul moyen d’y accéder à nouveau.',
    },
    recovered: {
      title: 'Note ton nouveau code de récupération',
      text: 'Ton mot de passe est changé, et tes appareils le demanderont. L’ancien code n’est plus valable.',
    },
    codeReplaced: {
      title: 'Note ton nouveau code de récupération',
      text: 'L’ancien code ne fonctionne plus. Si tu oublies ton mot de passe, celui-ci te redonnera accès à ton compte.',
    },
    passwordChanged: {
      title: 'Mot de passe changé',
      text: 'Tes appareils demanderont le nouveau. Ton code de récupération reste le même.',
    },
    signedOut: {
      title: 'Appareils déconnectés',
      text: 'Aucun appareil n’a accès à ta sauvegarde tant qu’il ne se connecte pas avec ton mot de passe.',
    },
    keepCode:
      'Il vaut pour {{email}} et ne sera plus affiché une fois cette page quittée. Écris-le quelque part, ou garde-le dans un gestionnaire de mots de passe.',
    closePage: 'Tu peux fermer cette page et retourner dans l’appli.',
  },
  problem: {
    badLink: {
      title: 'Ce lien ne permet pas de te connecter',
      text: 'Ferme cette page, et choisis « Se connecter » dans les Réglages de l’appli.',
    },
    expiredForm: {
      title: 'Cette page avait expiré',
      text: 'Rien n’a été modifié. Si cela se reproduit, autorise les cookies pour ce site.',
    },
    expiredTicket: {
      title: 'Connecte-toi pour terminer',
      text: 'Cette page avait expiré, mais tes changements sont enregistrés.',
    },
    other: { title: 'Cela n’a pas abouti', text: 'Ce qui est sur ton appareil est en sécurité.' },
  },
  formProblem: {
    emailRequired: 'Saisis ton e-mail.',
    notAnEmail: 'Saisis un e-mail comme nom@example.com.',
    emailTaken: 'Un compte existe déjà avec cet e-mail. Choisis plutôt « Se connecter ».',
    passwordRequired: 'Saisis ton mot de passe.',
    newPasswordRequired: 'Choisis un mot de passe.',
    passwordTooShort: 'Utilise au moins {{shortest}} caractères.',
    passwordTooLong: 'Utilise au plus {{longest}} caractères.',
    wrongPassword: 'Cet e-mail et ce mot de passe ne correspondent à aucun compte.',
    codeRequired: 'Saisis ton code de récupération.',
    wrongCode: 'Cet e-mail et ce code de récupération ne correspondent à aucun compte.',
    signUpClosed: 'Ce serveur n’accepte pas de nouveaux comptes.',
    noIntent: 'Choisis l’un des boutons ci-dessous.',
    overtaken: 'Le compte vient d’être modifié ailleurs. Réessaie.',
    sessionEnded: 'Cette page avait expiré. Saisis ton mot de passe pour la rouvrir.',
    tooManyTries_one: 'Trop de tentatives. Réessaie dans {{count}} minute.',
    tooManyTries_many: 'Trop de tentatives. Réessaie dans {{count}} minutes.',
    tooManyTries_other: 'Trop de tentatives. Réessaie dans {{count}} minutes.',
    tooManySignUps_one:
      'Trop de comptes ont été créés depuis ce réseau. Réessaie dans {{count}} minute.',
    tooManySignUps_many:
      'Trop de comptes ont été créés depuis ce réseau. Réessaie dans {{count}} minutes.',
    tooManySignUps_other:
      'Trop de comptes ont été créés depuis ce réseau. Réessaie dans {{count}} minutes.',
  },
};
