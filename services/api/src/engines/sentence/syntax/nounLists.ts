import { createWordSet } from './token';

// The tagger does not know countability. These lists leave out nouns that are commonly both, such as "chicken".

export const PERSON_NOUNS = createWordSet(`
  accountant actor actress adult architect artist assistant athlete aunt author baby baker barber beginner boy
  boyfriend brother builder businessman cashier chef child classmate client colleague cousin coworker customer
  dancer daughter dentist designer doctor driver electrician employee engineer expert farmer firefighter foreigner
  friend girl girlfriend grandfather grandmother guest hairdresser housewife husband journalist kid lady lawyer
  librarian man manager mechanic member musician neighbor neighbour nephew niece nurse officer painter parent
  passenger person pharmacist photographer pilot player plumber poet policeman politician professor programmer pupil
  receptionist reporter researcher roommate salesman scientist secretary singer sister soldier son stranger student
  surgeon swimmer teacher technician teenager thief tourist translator uncle vet visitor waiter waitress wife woman
  worker writer`);

export const UNIT_NOUNS = createWordSet(`
  second minute hour day night week month year decade century dollar euro pound cent kilo kilogram gram liter litre
  meter metre kilometer kilometre mile`);

/** Places that a speaker usually takes as known, so that "the" is the likelier missing article. */
export const LOCATION_NOUNS = createWordSet(`
  airport bank bathroom beach bedroom cinema classroom door floor garden gym kitchen library museum office park
  river roof station street supermarket table toilet wall window zoo`);

export const OBJECT_NOUNS = createWordSet(`
  accident account address album animal answer apartment app apple appointment arm article bag balcony ball banana
  basket battery bee bicycle bike bird biscuit blanket blog boat book bottle bowl box bracelet bridge building bus
  butterfly cafe calculator camera candle cap car card carrot castle cat certificate chair chapter charger city
  clock cloud coat coin company computer concert cookie couch country cow cup decision desk diary dictionary dog
  doll drawer dress ear earring egg elephant email envelope error essay event exam example eye factory festival film
  finger flag flight flower forest fork fridge gallery game garage gift goal grape guitar habit handbag hat headache
  helmet hill hobby horse hotel house idea insect interview invention invitation island jacket job key kitten knife
  ladder lake lamp language laptop leg lemon lesson letter lion lizard machine magazine mall map meal menu
  message mirror mistake monkey motorbike motorcycle mountain mouse movie necklace newspaper nightmare notebook
  novel onion opinion page paragraph parrot party passport password peach pear pen pencil pet pharmacy phone photo
  photograph piano picnic picture piece pillow plan plane plate pocket poem pool postcard potato prize problem
  project puppy puzzle question rabbit reason receipt recipe reservation restaurant robot ruler sandwich scarf
  scholarship scooter screen season sentence shelf ship shirt shoe shop shower skirt smartphone snack snake sock
  sofa song souvenir spider spoon stadium stamp stomachache store story strawberry suggestion suitcase sweater
  tablet taxi tent ticket tiger tomato tooth toothache toothbrush topic towel tower toy train tree trip truck
  umbrella uniform vase vegetable village visa voice wallet watch website wedding word`);

export const UNCOUNTABLE_NOUNS = createWordSet(`
  advice baggage bread butter clothing courage electricity equipment evidence feedback flour fun furniture garbage
  happiness homework housework information jewellery jewelry knowledge luck luggage machinery milk money music news
  patience pollution progress research rice rubbish scenery slang software spaghetti stuff traffic weather`);

/** Uncountable in their usual sense, though "a coffee" and "the works of Bach" are correct. */
export const USUALLY_UNCOUNTABLE_NOUNS = createWordSet(`
  air cash cheese coffee energy food hair help juice meat oil rain salt sand snow sugar tea water work`);

export const INVARIANT_NOUNS = createWordSet(`
  aircraft crossroads data deer fish headquarters means media offspring percent salmon series sheep species
  statistics politics yen yuan`);

/** British English allows a plural verb after these, and a quantity agrees with what it measures. */
export const COLLECTIVE_NOUNS = createWordSet(`
  army audience band club committee community council couple crew crowd family folk generation government group half
  jury kind lot lots majority minority number pair part percentage plenty population proportion public quarter range
  rest sort staff team third thirds total type variety youth`);

export const PLURAL_NOUNS = createWordSet(`
  bacteria cattle children clothes criteria feet geese goods jeans men mice others pants people phenomena police
  scissors shorts teeth trousers women`);

export const SINGULAR_NOUNS_IN_S = createWordSet(`
  athletics diabetes economics gas gymnastics lens linguistics mathematics maths measles news physics`);

export const PLACES_WITH_THE = createWordSet('usa uk uae netherlands philippines alps himalayas nile thames sahara');
