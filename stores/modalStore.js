import { create } from 'zustand';

/** The open modals in opening order. ModalLayer writes to it and ModalHost draws it. */
export const useModalStore = create(() => ({ modalsById: {} }));

export function setModal(modalId, modal) {
    useModalStore.setState((state) => ({ modalsById: { ...state.modalsById, [modalId]: modal } }));
}

export function removeModal(modalId) {
    const { [modalId]: removedModal, ...modalsById } = useModalStore.getState().modalsById;
    useModalStore.setState({ modalsById });
}
