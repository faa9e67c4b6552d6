import { formatPersonName, hasIdentityConflict } from './patientIdentity';

const PATIENT = { name: 'João Pedro Conceição', birthDate: '2012-03-04' };

describe('formatPersonName', () => {
  it.each([
    ['Silva^Ana^Maria', 'Ana Maria Silva'],
    ['Silva^José^^Dr^Filho', 'José Silva Filho'],
    ['ANA SILVA', 'ANA SILVA'],
    ['JOAO^PEDRO^DA^SILVA^SANTOS^FILHO', 'JOAO PEDRO DA SILVA SANTOS FILHO'],
    ['=王^小東', '小東 王'],
    ['^^^', ''],
  ])('formats %s as %j', (patientName, expected) => {
    expect(formatPersonName(patientName)).toBe(expected);
  });
});

describe('hasIdentityConflict', () => {
  it.each([
    ['word order, case and accents', 'CONCEICAO^JOAO PEDRO', '2012-03-04'],
    ['punctuation between words', 'Conceição, João_Pedro', null],
    ['an absent name', null, '2012-03-04'],
    ['a study with no name and no birth date', null, null],
  ])('ignores %s', (_title, patientName, patientBirthDate) => {
    expect(hasIdentityConflict({ patientName, patientBirthDate }, PATIENT)).toBe(false);
  });

  it.each([
    ["a sibling's name", 'Conceição^João Paulo', '2012-03-04'],
    ['a further surname in the prefix component', 'João^Pedro^Conceição^Lima', null],
    ['a name with fewer words', 'Conceição^João', null],
    ['another birth date', 'Conceição^João Pedro', '2012-04-03'],
  ])('reports %s', (_title, patientName, patientBirthDate) => {
    expect(hasIdentityConflict({ patientName, patientBirthDate }, PATIENT)).toBe(true);
  });

  it('ignores the birth date when the patient has none', () => {
    const study = { patientName: null, patientBirthDate: '2000-01-01' };
    expect(hasIdentityConflict(study, { ...PATIENT, birthDate: null })).toBe(false);
  });
});
