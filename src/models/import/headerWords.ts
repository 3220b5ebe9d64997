import { indexWords } from './sheet';

/** Without accents, and in order of precedence: "Bird weight" is a weight, and "Food weight" is a feed. */
const WORDS_BY_TOPIC = {
  note:
    'note notes comment comments remark remarks observation observations memo details description ' +
    'notiz notizen bemerkung bemerkungen anmerkung anmerkungen kommentar remarque remarques commentaire ' +
    'commentaires notas observaciones opmerking opmerkingen behaviour behavior',
  unrelated:
    'target goal ideal change diff difference delta loss gain lost avg average mean total percent trend ' +
    'gross tare temp temperature wind humidity weather distance duration age week year month ring ' +
    'species sex hatch hatched birth born kills flights quarry wellness row index number handler falconer ' +
    'owner soll ziel differenz temperatur wetter nr jahr monat falkner cible objectif ecart meteo annee mois',
  date: 'date dates day datetime timestamp when datum fecha data jour tag',
  time: 'time hour heure zeit uhrzeit hora ora tijd',
  unit: 'unit units uom einheit unite',
  feed:
    'feed food fed feeding ration rations meal diet eaten intake futter atzung futterung nourriture repas ' +
    'comida alimento cibo voer',
  weight:
    'weight weights wt wgt wght weigh weighed weighing mass bodyweight actual net gewicht poids pesee ' +
    'masse peso',
  response: 'response responsiveness keenness',
  casting: 'casting castings cast pellet gewolle pelote',
  mutes: 'mutes mute droppings schmelz emeuts fientes',
  bird: 'bird birds name hawk falcon owl raptor animal vogel oiseau nom ave nombre nome naam',
};

/** 'food' is a 'feed' title with a 'kind' modifier. */
export type HeaderTopic = keyof typeof WORDS_BY_TOPIC | 'food';

export const TOPICS = Object.keys(WORDS_BY_TOPIC) as HeaderTopic[];
export const TOPICS_BY_WORD = indexWords(WORDS_BY_TOPIC);

export const MODIFIERS_BY_WORD = indexWords({
  filler:
    'in en of the and at on s body daily flying current today logged recorded given amount qty quantity ' +
    'hunting scale measured local dd mm yy yyyy hh ss tt jj jjjj aa aaaa de du l vol reel quantite ist ' +
    'korper jagd beiz flug menge',
  kind: 'type kind item art',
  /** Marks one of several readings, where the user must say which is the weight. */
  reading:
    'am pm morning evening night before after pre post empty full start end first second ' +
    'fat top out value reading measurement column col field morgens abends vor nach matin soir avant apres',
});

/** Titles whose words mislead: a fed weight is the bird's after a meal, and a flying time is a duration. */
export const UNRELATED_PHRASE_PATTERN = /\bfed (?:weight|wt|to|up)\b|\b(?:flight|flying|hunting) time\b/;

/** The two parts of a German compound, such as "Jagdgewicht" or "Atzungsmenge". */
export const COMPOUND_PATTERN =
  /\b(k(?:ö|oe)rper|jagd|beiz|flug|soll|ist|ziel|futter|atzung)s?(gewicht|vogel|menge|art)\b/gi;
