import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { HeadingBlock } from './HeadingBlock';
import { styles } from './styles/FormHeader.styles';

export function FormHeader({ title, description }: { title: string; description: string }) {
  const isShortWindow = useIsShortWindow();

  return (
    <HeadingBlock
      title={title}
      description={description}
      align="auto"
      style={isShortWindow ? styles.compactHeader : styles.header}
    />
  );
}
