export default function SvgStub() {
  return null;
}
