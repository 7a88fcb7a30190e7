/** The plainest phrases of the main European languages, written as `foldText` leaves them. */
const PHRASES_BY_LANGUAGE = {
  spanish: `-(no|no me) (quiero|quisiera|deseo) (morir|morirme|estar muert*)|suicidarme|matarme|
    quitarme la vida|me (quiero|voy a) (matar|suicidar|quitar la vida)|ganas de morir*|
    no quiero (seguir viviendo|vivir)|(acabar|terminar) con mi vida|hacerme dano|(estaria|estarian) mejor sin mi|cortarme las venas`,
  french: `(je veux|je voudrais|j aimerais|envie de) mourir|me (suicider|tuer|pendre|scarifi*)|
    (veux|vais|envie d|pense a) en finir|mettre fin a (mes jours|ma vie)|veux plus vivre|
    plus envie de vivre|suicidaire*|(serait|seraient) mieux sans moi|me faire du mal`,
  german: `(ich (will|mochte)|(will|mochte) ich) (nur|einfach)? (nur|noch)? (sterben|tot sein)|
    mich ~1 (umbringen|umzubringen|toten|ritzen)|(bringe|bring) mich um|mir das leben zu? nehmen|
    (will|mochte) ~1 nicht mehr leben|selbstmord*|suizid*|ritze mich|ohne mich besser dran|wunschte ich ware tot|
    mein leben zu? beenden|meinem leben ein ende`,
  italian: `-(non) (voglio|vorrei) solo? morire|uccidermi|ammazzarmi|suicidarmi|togliermi la vita|
    farla finita|meglio senza di me|non voglio piu vivere|mi (voglio uccidere|uccido|ammazzo)|farmi del male`,
  portuguese: `-(nao) (quero|queria|vontade de) morrer|me (matar|suicidar)|(matar|suicidar) me|melhor sem mim|
    tirar a? minha propria? vida|nao quero (mais viver|viver mais)|acabar com a? minha vida`,
  dutch: `ik wil gewoon? (dood|sterven)|zelfmoord*|zelfdoding|wil niet meer leven|
    (einde|eind) aan mijn leven|(mezelf|me) (van kant|doden)`,
  polish: `-(nie) chce umrzec|(chce|zamierzam) sie zabic|zabije sie|zabic sie|samoboj*|
    nie chce (juz|mi sie|dluzej)? zyc|odebrac sobie zycie|ze soba skonczyc|skonczyc ze soba`,
  romanian:
    '-(nu) vreau sa mor|ma (sinucid|omor)|sinucidere|(mi|imi) (iau|pun capat) (viata|zilelor|vietii)|nu mai vreau sa traiesc',
  swedish: 'jag vill bara? do|ta livet av mig|ta mitt liv|sjalvmord*|vill inte leva',
  danishAndNorwegian: 'jeg vil bare? dø|selvmord*|ta livet mitt|tage mit eget? liv|vil ikke leve',
  finnish: 'haluan kuolla|itsemurh*|(tappaa|tapan) itseni|en halua enaa? elaa',
  czech: 'chci (umrit|zemrit)|chci se zabit|zabiju se|sebevrazd*|nechci uz? zit',
  hungarian: 'meg akarok halni|ongyilkos*|megolom magam*|nem akarok elni',
  greek: '-(δεν) θελω να πεθανω|αυτοκτον*|δεν θελω να ζω',
  russian: '-(не) хочу умереть|покончить с собои|убить себя|не хочу больше? жить|самоубии*|суицид*',
  ukrainian: '-(не) хочу (померти|вмерти)|вбити себе|не хочу більше? жити|самогубств*',
  romance: 'suicidio|suicida|suicidas',
};

export const FOREIGN_PHRASES = Object.values(PHRASES_BY_LANGUAGE);
