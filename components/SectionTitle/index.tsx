import { AppText } from "@/components/AppText";

export function SectionTitle({ children }: { children: string }) {
  return (
    <AppText
      role="heading"
      variant="secondary"
      weight="semibold"
      tone="secondary"
    >
      {children}
    </AppText>
  );
}
