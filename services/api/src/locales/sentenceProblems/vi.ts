import type { Explanations } from './ruleIds';

export const VI_EXPLANATIONS: Explanations = {
  subject_verb_agreement: 'Động từ phải hòa hợp với chủ ngữ. Ví dụ: he works, they work.',
  a_or_an: 'Dùng "an" trước âm nguyên âm và "a" trước các âm khác. Ví dụ: an apple, an hour, a book.',
  missing_article: 'Danh từ đếm được số ít cần có mạo từ. Ví dụ: a teacher, the door.',
  missing_the: 'Dùng "the" với vật duy nhất, so sánh nhất, một số tên riêng và cụm từ. Ví dụ: the sun, the best.',
  unnecessary_article: 'Ở đây không cần mạo từ. Ví dụ: play tennis, good advice.',
  past_tense: 'Dùng thì quá khứ đơn cho thời gian đã kết thúc. Ví dụ: I went yesterday.',
  present_perfect:
    'Dùng thì hiện tại hoàn thành cho việc bắt đầu trong quá khứ và vẫn tiếp diễn. Ví dụ: I have lived here since 2020.',
  present_continuous: 'Dùng thì hiện tại tiếp diễn cho việc đang xảy ra. Ví dụ: she is cooking.',
  future_tense: 'Việc này chưa xảy ra nên hãy dùng thì tương lai. Ví dụ: I will go tomorrow.',
  tense_after_if:
    'Trong mệnh đề điều kiện, thời gian hoặc câu ước, dùng thì hiện tại cho tương lai và thì quá khứ cho điều không có thật. Ví dụ: if it rains, if I had time.',
  conditional_result: 'Dùng "would" cho kết quả của điều kiện không có thật. Ví dụ: if I were you, I would go.',
  past_perfect:
    'Dùng thì quá khứ hoàn thành cho việc xảy ra trước một việc khác trong quá khứ. Ví dụ: the film had started.',
  stative_verb: 'Động từ chỉ trạng thái thường không dùng ở dạng tiếp diễn. Ví dụ: I know, I want.',
  base_form: 'Ở đây dùng động từ nguyên mẫu. Ví dụ: can go, did not go, to go.',
  past_participle:
    'Thì hoàn thành dùng "have" và quá khứ phân từ; câu bị động dùng "be" và quá khứ phân từ. Ví dụ: has gone, was written.',
  form_after_be: 'Sau "be", dùng dạng -ing hoặc quá khứ phân từ, hoặc bỏ "be". Ví dụ: is working, was built, I agree.',
  missing_be: 'Ở đây cần động từ "be". Ví dụ: she is happy, I am 20.',
  negation: 'Câu phủ định dùng trợ động từ và chỉ một từ phủ định. Ví dụ: I do not know anything.',
  gerund: 'Ở đây dùng dạng -ing của động từ. Ví dụ: enjoy swimming, good at cooking.',
  infinitive: 'Ở đây dùng "to" và động từ nguyên mẫu. Ví dụ: want to go.',
  irregular_form: 'Từ này có dạng bất quy tắc. Ví dụ: go → went, child → children.',
  plural_noun: 'Ở đây danh từ phải ở số nhiều. Ví dụ: two cats, one of my friends.',
  singular_noun: 'Ở đây danh từ phải ở số ít. Ví dụ: every day.',
  uncountable_noun:
    'Danh từ này không đếm được nên không thêm -s và không dùng "a". Ví dụ: some advice, a lot of information.',
  quantifier:
    'Từ này phải hợp với danh từ: số ít, số nhiều hoặc không đếm được. Ví dụ: many books, much water, these shoes.',
  wrong_preposition: 'Cụm từ này đi với giới từ khác. Ví dụ: depend on, good at.',
  missing_preposition: 'Ở đây thiếu giới từ. Ví dụ: listen to music.',
  unnecessary_preposition: 'Ở đây không cần giới từ. Ví dụ: discuss the plan, go home.',
  time_preposition:
    'Dùng "at" cho giờ, "on" cho ngày và "in" cho tháng, năm và hầu hết các buổi trong ngày. Ví dụ: at 5:00, on Monday, in July.',
  since_or_for: 'Dùng "since" cho mốc bắt đầu và "for" cho khoảng thời gian. Ví dụ: since 2020, for two years.',
  comparison: 'Hãy kiểm tra dạng so sánh. Ví dụ: taller than, more useful than, as tall as.',
  word_form: 'Ở đây cần một dạng khác của từ này.',
  word_order: 'Hãy kiểm tra trật tự từ. Trong câu hỏi, trợ động từ đứng trước chủ ngữ. Ví dụ: Where do you live?',
  spelling: 'Hãy kiểm tra chính tả.',
  capitalization: 'Hãy kiểm tra chữ hoa. Đầu câu, tên riêng và "I" phải viết hoa.',
  punctuation: 'Hãy kiểm tra dấu câu hoặc dấu nháy đơn.',
  repeated_word: 'Từ này bị lặp.',
  word_choice: 'Ở đây dùng từ hoặc cụm từ khác sẽ hợp hơn.',
  grammar: 'Ở đây có thể có lỗi ngữ pháp.',
};
