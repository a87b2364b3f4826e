import { Checkbox, type CheckboxProps } from "../Checkbox";
import { Select, type SelectProps } from "../Select";
import { TextField, type TextFieldProps } from "../TextField";
import { useFormField } from "./validation";

type Bound<Props> = Omit<Props, "value" | "checked" | "onChange" | "onChangeText" | "onBlur"> & {
    /** The field's name in the Formik form above. */
    name: string;
};

export function FormTextField({ name, error, ...props }: Bound<TextFieldProps>) {
    const field = useFormField<string>(name);
    return (
        <TextField
            value={field.value}
            error={error ?? field.error}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            {...props}
        />
    );
}

export function FormCheckbox({ name, error, ...props }: Bound<CheckboxProps>) {
    const field = useFormField<boolean>(name);
    return (
        <Checkbox
            checked={field.value}
            error={error ?? field.error}
            onChange={field.onChange}
            {...props}
        />
    );
}

export function FormSelect<Value>({ name, error, ...props }: Bound<SelectProps<Value>>) {
    const field = useFormField<Value>(name);
    return (
        <Select
            value={field.value}
            error={error ?? field.error}
            onChange={field.onChange}
            {...props}
        />
    );
}
