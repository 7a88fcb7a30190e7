import { findIdentifiers } from './findIdentifiers';

async function listIdentifiers(text) {
  return (await findIdentifiers(text)).map(({ start, end }) => text.slice(start, end));
}

describe('findIdentifiers', () => {
  test.each([
    ['Pray for my brother John.', 'John'],
    ['pray for sarah, she is ill', 'sarah'],
    ['i lied to dave again', 'dave'],
    ['PLEASE PRAY FOR MIKE TONIGHT', 'MIKE'],
    ['Please Pray For My Friend Jessica Today', 'Jessica'],
    ['Pray for Zoë O’Brien today.', 'Zoë O’Brien'],
    ['Nkemdilim has lost her job.', 'Nkemdilim'],
    ['pray for my cousin xiaoling', 'xiaoling'],
    ['Pray for Ji-woo Park in the army.', 'Ji-woo Park'],
    ['Pray for my son Дмитрий tonight.', 'Дмитрий'],
    ['pray for john smith', 'john smith'],
    ['My daughter Grace is in hospital.', 'Grace'],
    ['my friend hope is very ill', 'hope'],
    ['Pray for Faith, who has cancer.', 'Faith'],
    ['Joy Adeyemi starts treatment soon.', 'Joy Adeyemi'],
    ['my husband mark has left', 'mark'],
    ['I was unkind to Bill at work.', 'Bill'],
    ['Mrs Baker is dying.', 'Baker'],
    ['Pray for the Henderson family.', 'Henderson'],
    ['May Olivia recover quickly.', 'Olivia'],
    ['Please pray for David, he has surgery tomorrow.', 'David'],
    ['Like Job I am worn out, and my son Peter is ill.', 'Peter'],
    ['My card is 4111 1111 1111 1111.', '4111 1111 1111 1111'],
    ['They lost my file, QQ 12 34 56 C.', 'QQ 12 34 56 C'],
    ['Pray for inmate #48213.', 'inmate #48213'],
    ['She teaches at Elmfield Primary School.', 'Elmfield Primary School'],
  ])('finds the identifier in "%s"', async (text, expected) => {
    expect(await listIdentifiers(text)).toEqual([expected]);
  });

  test.each([
    'Lord Jesus Christ, Son of God, have mercy.',
    'Heavenly Father Forgive me.',
    'St. Anthony and Saint Teresa of Avila, pray for me.',
    'I want to love as Mother Teresa did.',
    'Hail Mary, full of grace.',
    'Like Peter, I keep denying him.',
    'Give me the faith of Abraham and Sarah.',
    'John 3:16 and James 5 keep me going.',
    'I need Grace and Hope.',
    'Lord, give my daughter hope.',
    'I hope my mum will recover by April or May.',
    'I cannot pay the bill and it has left a mark.',
    'Thy Will be done.',
    'For believers in Nigeria who are afraid.',
    'We are moving to Manchester from Georgia.',
    'Dad has Parkinson’s and takes Zoloft.',
    'pray for my freind and my marraige',
    'Plese pray for strenght',
    'my husband doesnt listen and my son wont talk',
    'Unforgiveness is eating me.',
    'Please Pray For My Son And His Wife',
    'I teach at Sunday School in the Catholic Church.',
  ])('finds nothing in "%s"', async (text) => {
    expect(await listIdentifiers(text)).toEqual([]);
  });
});
