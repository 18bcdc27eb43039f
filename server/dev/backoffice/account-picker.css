.account-picker {
  display: grid;
  gap: 4px;
  width: 100%;
  text-align: left;
}
.account {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 4px 8px;
  border-radius: 12px;
  text-align: left;
}
.account:hover {
  background: var(--primary-tint);
}
