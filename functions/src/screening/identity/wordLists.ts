export function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Nouns that can directly precede a person's name: "my friend Ana". */
export const RELATIONS = createWordSet(`
  aunt auntie aunty baby bestie bf boss boy boyfriend bro brother buddy carer child classmate client
  coach colleague counsellor counselor cousin coworker dad daddy daughter doctor ex father fiance
  fiancee flatmate friend gf girl girlfriend goddaughter godfather godmother godson gran grandad
  grandbaby grandchild granddad granddaughter grandfather grandma grandmother grandpa grandson granny
  housemate hubby husband kid landlady landlord lover mam mama manager mate mentor minister mom
  mother mum nan nana neighbor neighbour nephew newborn niece nurse papa partner pastor priest
  roommate sibling sis sister son spouse stepbrother stepdad stepdaughter stepfather stepmom
  stepmother stepmum stepsister stepson student supervisor teacher teenager therapist toddler twin
  uncle vicar wife worker`);

export const PLURAL_RELATIONS = createWordSet(`
  babies boys brothers children colleagues cousins coworkers daughters friends girls grandchildren
  grandkids grandparents kids neighbors neighbours nephews nieces parents sisters sons twins`);

/** Each title, with what replaces it and its name in a cleaned summary. */
export const TITLE_REPLACEMENTS = new Map(
  Object.entries({
    someone: 'mr mrs ms mx miss sir madam officer sgt detective principal president senator',
    'a doctor': 'dr doctor',
    'a nurse': 'nurse',
    'a teacher': 'prof professor',
    'a coach': 'coach',
    'a judge': 'judge',
    'a pastor': 'pastor',
    'a priest': 'fr father',
    'a church leader': 'rev reverend bishop deacon elder',
    'my aunt': 'aunt auntie aunty',
    'my uncle': 'uncle',
    'my grandmother': 'grandma granny nana',
    'my grandfather': 'grandpa grandad',
  }).flatMap(([replacement, titles]) => titles.split(' ').map((title) => [title, replacement]))
);

/** Given names that are also words. A capital letter inside a sentence marks the name. */
export const WORD_NAMES = createWordSet(`
  amber archer aria art basil bill bob brandy brook buck carol chase clay cliff colt cooper crystal
  daisy dale dawn dean dick dolly don drew earl ebony fern flora frank gene ginger glen grant guy
  hazel heath holly hunter iris ivy jack jade jay jean ken kitty lance laurel lily marina mark mason
  matt max melody misty nick olive opal pat patty pearl penny piper poppy randy ray reed rich rob
  robin rocky rod rose ruby sandy sierra sue tanner victor viola violet wade will willow`);

/** Given names that are capitalised in their other sense too, so only the context marks the name. */
export const CONTEXT_NAMES = createWordSet(`
  angel april august autumn blessing charity chastity christian comfort destiny emmanuel eve faith
  favor favour gift glory grace harmony honor honour hope jan joy june justice may mercy miracle
  patience peace praise precious prince promise prudence serenity summer trinity wisdom
  aquinas augustine bonhoeffer ignatius luther spurgeon`);

/** Given names whose dictionary sense is too rare to matter. */
export const NAMES_IN_DICTIONARY = createWordSet(`
  abbey abigail alan ana anna beau belle ben benjamin benny beryl beth betty billy bobby brad carl
  charlie charlotte colleen dan deb derrick eddy felicity hank harry hector henry jake jane jasmine
  jasper jenny jerry jess jill jimmy jo joe joey john johnny joseph josh kelly lee louis maria martin
  mike molly morgan myrtle nancy nelson oliver pam patsy peter phoebe rex rick roger rosemary ruth
  sally sheila sherry sonny stella ted teddy terry tiffany timothy toby tom tommy tony troy veronica
  victoria warren`);

const SACRED_WORDS = `
  abba adonai allah almighty christ elohim god gods immanuel jehovah jesu jesus jireh lord lucifer
  messiah st sts rapha satan shaddai yahweh yeshua buddha muhammad advent bible christmas diwali easter eid
  eucharist hanukkah halloween lenten passover pentecost quran koran ramadan sabbath torah xmas
  lourdes medjugorje guadalupe vatican calvary kyrie eleison maranatha selah shalom niv kjv esv nlt
  adventist anglican baptist buddhism buddhist calvinist catholicism christianity christians
  christlike episcopalian hindu hinduism islam islamic jesuit jew jewish judaism lutheran methodist
  mormon muslim pentecostal presbyterian quaker sikh wicca ouija reiki pascha romans hebrews corinthians galatians
  ephesians philippians colossians thessalonians deuteronomy leviticus ecclesiastes`;

const CALENDAR_WORDS = `
  monday tuesday wednesday thursday friday saturday sunday january february july september october
  november december mon tue tues thu thur thurs fri feb apr aug sep sept oct nov dec valentine`;

const MEDICAL_WORDS = `
  alzheimer alzheimers asperger crohn crohns hodgkin hodgkins huntington parkinson parkinsons
  tourette hashimoto lyme covid ebola ehlers danlos chemo fentanyl adderall ambien lexapro ozempic
  oxycontin percocet prozac ritalin sertraline suboxone tylenol valium viagra vicodin xanax zoloft
  medicaid medicare macmillan nicu icu als adhd ptsd ocd ivf mri nhs anon nofap fibro
  fibromyalgia endo endometriosis glioblastoma preeclampsia`;

const BRAND_WORDS = `
  afterpay airpods airbnb aldi amazon android asda bitcoin costco discord disney ebay facebook facetime fortnite gmail
  github gofundme google grindr ikea insta instagram ipad iphone klarna lego lidl linkedin mcdonald
  mcdonalds minecraft netflix nintendo onlyfans paypal playstation pokemon pornhub reddit roblox
  snapchat spotify starbucks tesco tiktok toyota uber venmo walmart whatsapp wii xbox youtube`;

const PEOPLES_AND_REGIONS = `
  africa african america american arab arabic asia asian britain english europe european hispanic latin
  latina latino roma palestine palestinian israeli ukrainian uyghur rohingya kurdish`;

const INFORMAL_WORDS = `
  aint asap bday bro bruh btw cant cos cuz didnt doesnt dont dunno ect etc gonna gotta haha hes hey
  bc co hmm dm dms idk im ima imma imo irl isnt ive kinda lil lmao lol luv mam mama mil mom momma mum mummy nah
  nan nana nanna ok okay omg oma opa papa pls plz ppl shes sis smh soo tbh thats tho thru thx til ugh
  uni ur wanna wtf ya yall yay yea yeah yep yo yr yrs abuela abuelo amma appa baba bubbe nonna yiayia gcse gcses phd lgbt lgbtq`;

/** Words that the dictionary lacks, or that are written with a capital, but identify nobody. */
export const NEUTRAL_WORDS = createWordSet(
  [
    SACRED_WORDS,
    CALENDAR_WORDS,
    MEDICAL_WORDS,
    BRAND_WORDS,
    PEOPLES_AND_REGIONS,
    INFORMAL_WORDS,
  ].join(' ')
);

export const FUNCTION_WORDS = createWordSet(`
  a about after again all also am an and any are as at be because been before being but by can did do
  does for from had has have he her here him his how i if in is it its just me my no not now of on or
  our please pray she so still than thank that the thee their them then there they this thou thy to
  too us was we were what when where which who whom whose why with would you your amen`);

export const MODAL_VERBS = createWordSet('may will');
