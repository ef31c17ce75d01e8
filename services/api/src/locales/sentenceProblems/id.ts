import type { Explanations } from './ruleIds';

export const ID_EXPLANATIONS: Explanations = {
  subject_verb_agreement: 'Kata kerja harus sesuai dengan subjeknya. Contoh: he works, they work.',
  a_or_an: 'Gunakan "an" sebelum bunyi vokal dan "a" sebelum bunyi lain. Contoh: an apple, an hour, a book.',
  missing_article: 'Kata benda tunggal yang dapat dihitung memerlukan artikel. Contoh: a teacher, the door.',
  missing_the:
    'Gunakan "the" untuk hal yang hanya ada satu, superlatif, serta nama dan ungkapan tertentu. Contoh: the sun, the best.',
  unnecessary_article: 'Di sini tidak perlu artikel. Contoh: play tennis, good advice.',
  past_tense: 'Gunakan simple past untuk waktu yang sudah berlalu. Contoh: I went yesterday.',
  present_perfect:
    'Gunakan present perfect untuk hal yang dimulai pada masa lalu dan masih berlangsung. Contoh: I have lived here since 2020.',
  present_continuous: 'Gunakan present continuous untuk hal yang sedang terjadi. Contoh: she is cooking.',
  future_tense: 'Ini baru akan terjadi, jadi gunakan bentuk masa depan. Contoh: I will go tomorrow.',
  tense_after_if:
    'Dalam klausa syarat, waktu, atau harapan, gunakan bentuk present untuk masa depan dan bentuk past untuk hal yang tidak nyata. Contoh: if it rains, if I had time.',
  conditional_result: 'Gunakan "would" untuk akibat dari syarat yang tidak nyata. Contoh: if I were you, I would go.',
  past_perfect:
    'Gunakan past perfect untuk hal yang terjadi sebelum peristiwa lampau lainnya. Contoh: the film had started.',
  stative_verb: 'Kata kerja keadaan biasanya tidak memakai bentuk continuous. Contoh: I know, I want.',
  base_form: 'Gunakan bentuk dasar kata kerja di sini. Contoh: can go, did not go, to go.',
  past_participle:
    'Bentuk perfect memakai "have" dan past participle; kalimat pasif memakai "be" dan past participle. Contoh: has gone, was written.',
  form_after_be:
    'Setelah "be", gunakan bentuk -ing atau past participle, atau hilangkan "be". Contoh: is working, was built, I agree.',
  missing_be: 'Di sini diperlukan kata kerja "be". Contoh: she is happy, I am 20.',
  negation: 'Kalimat negatif memakai kata kerja bantu dan hanya satu kata negatif. Contoh: I do not know anything.',
  gerund: 'Gunakan kata kerja bentuk -ing di sini. Contoh: enjoy swimming, good at cooking.',
  infinitive: 'Gunakan "to" dan bentuk dasar kata kerja di sini. Contoh: want to go.',
  irregular_form: 'Kata ini memiliki bentuk tak beraturan. Contoh: go → went, child → children.',
  plural_noun: 'Di sini kata benda harus jamak. Contoh: two cats, one of my friends.',
  singular_noun: 'Di sini kata benda harus tunggal. Contoh: every day.',
  uncountable_noun:
    'Kata benda ini tidak dapat dihitung, jadi tidak memakai -s atau "a". Contoh: some advice, a lot of information.',
  quantifier:
    'Kata ini harus sesuai dengan kata bendanya: tunggal, jamak, atau tidak dapat dihitung. Contoh: many books, much water, these shoes.',
  wrong_preposition: 'Ungkapan ini memakai preposisi lain. Contoh: depend on, good at.',
  missing_preposition: 'Di sini perlu ditambahkan preposisi. Contoh: listen to music.',
  unnecessary_preposition: 'Di sini tidak perlu preposisi. Contoh: discuss the plan, go home.',
  time_preposition:
    'Gunakan "at" untuk jam, "on" untuk hari, dan "in" untuk bulan, tahun, pagi, dan sore. Contoh: at 5:00, on Monday, in July.',
  since_or_for: 'Gunakan "since" untuk titik awal dan "for" untuk lamanya waktu. Contoh: since 2020, for two years.',
  comparison: 'Periksa bentuk perbandingannya. Contoh: taller than, more useful than, as tall as.',
  word_form: 'Di sini diperlukan bentuk lain dari kata ini.',
  word_order: 'Periksa urutan kata. Dalam pertanyaan, kata kerja bantu mendahului subjek. Contoh: Where do you live?',
  spelling: 'Periksa ejaannya.',
  capitalization: 'Periksa huruf kapital. Kalimat, nama, dan "I" diawali huruf kapital.',
  punctuation: 'Periksa tanda baca atau apostrofnya.',
  repeated_word: 'Kata ini terulang.',
  word_choice: 'Kata atau ungkapan lain lebih cocok di sini.',
  grammar: 'Mungkin ada kesalahan tata bahasa di sini.',
};
