import { suggestArch } from './suggestArch';

describe('suggestArch', () => {
  it.each([
    'UpperJawScan.stl',
    '2026-01-05-upperjaw.stl',
    'UPPER.STL',
    'Maxillary Anatomy.stl',
    'maxilla2.stl',
    'Ana - maxila.stl',
    'arcada superior.stl',
    'maxilar.stl',
    'modelo_sup.stl',
    '12345_shell_occlusion_u.stl',
    '0042U.stl',
    'case_u (1).stl',
  ])('suggests upper for "%s"', (fileName) => {
    expect(suggestArch(fileName)).toBe('upper');
  });

  it.each([
    'LowerJawScan.stl',
    'Mandibular.stl',
    'mandíbula.stl',
    'MANDI\u0301BULA.stl',
    'maxilar inferior.stl',
    'maxilar_inf.stl',
    'Max Silva lower.stl',
    '12345_shell_occlusion_l.stl',
  ])('suggests lower for "%s"', (fileName) => {
    expect(suggestArch(fileName)).toBe('lower');
  });

  it.each([
    'scan.stl',
    'BiteScan.stl',
    'upper_and_lower.stl',
    'maxila e mandíbula.stl',
    'Amanda Flowers.stl',
    'Lowery.stl',
    'Ana L.stl',
    'Max.stl',
    'info.stl',
    '',
  ])('suggests nothing for "%s"', (fileName) => {
    expect(suggestArch(fileName)).toBeNull();
  });
});
